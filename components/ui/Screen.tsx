import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {SafeAreaView, type Edge} from 'react-native-safe-area-context';

import {createStyles} from '../../stylesheets/theme';
import {MAX_CONTENT_WIDTH, PAGE_MARGIN} from '../../stylesheets/tokens';

type Props = {
  header?: ReactNode;
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Lets a map or a camera use a tablet's whole width. */
  isFullWidth?: boolean;
  /** A list that scrolls itself, or `ScrollContent`. */
  children: ReactNode;
};

const SIDE_EDGES: Edge[] = ['left', 'right'];
const SIDE_AND_BOTTOM_EDGES: Edge[] = ['left', 'right', 'bottom'];

export function Screen({header, footer, isFullWidth = false, children}: Props) {
  const styles = useStyles();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      <SafeAreaView
        edges={isAboveTabBar ? SIDE_EDGES : SIDE_AND_BOTTOM_EDGES}
        style={styles.fill}
      >
        <View style={[styles.fill, !isFullWidth && styles.column]}>
          {children}
        </View>
        {footer ? (
          <View style={styles.footerBar}>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </View>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

/** Scrolling content with the page margin and even gaps between its children. */
export function ScrollContent({children}: {children: ReactNode}) {
  const styles = useStyles();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  fill: {flex: 1},
  column: {width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center'},
  content: {flexGrow: 1, gap: 16, padding: PAGE_MARGIN},
  footerBar: {borderTopWidth: 1, borderTopColor: colors.separator},
  footer: {gap: 8, paddingHorizontal: PAGE_MARGIN, paddingVertical: 12},
}));
