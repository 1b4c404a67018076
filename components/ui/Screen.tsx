import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useRef, useState, type ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {
  SafeAreaView,
  useSafeAreaInsets,
  type Edge,
} from 'react-native-safe-area-context';

import {createStyles} from '../../stylesheets/theme';
import {MAX_CONTENT_WIDTH, PAGE_MARGIN} from '../../stylesheets/tokens';
import {useFocusedInputScroll} from './useFocusedInputScroll';

type Props = {
  header?: ReactNode;
  /** A strip between the header and the content, as wide as the header. */
  notice?: ReactNode;
  /** The main actions, pinned above the home bar and the keyboard. */
  footer?: ReactNode;
  /** Lets a map or a camera use a tablet's whole width. */
  isFullWidth?: boolean;
  /** A list that scrolls itself, or `ScrollContent`. */
  children: ReactNode;
};

const SIDE_EDGES: Edge[] = ['left', 'right'];
const SIDE_AND_BOTTOM_EDGES: Edge[] = ['left', 'right', 'bottom'];

export function Screen({
  header,
  notice,
  footer,
  isFullWidth = false,
  children,
}: Props) {
  const styles = useStyles();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const frame = useRef<View>(null);
  const [frameTop, setFrameTop] = useState(0);
  // KeyboardAvoidingView assumes that its parent starts at the top of the window,
  // which a tab does not. The keyboard also covers the home bar's inset.
  const keyboardOffset = frameTop - (isAboveTabBar ? 0 : insets.bottom);
  return (
    <View
      ref={frame}
      style={styles.screen}
      onLayout={() =>
        frame.current?.measure((_x, _y, _width, _height, _pageX, pageY) =>
          setFrameTop(pageY),
        )
      }
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={keyboardOffset}
        style={styles.fill}
      >
        {header}
        {notice}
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
    </View>
  );
}

/** Scrolling content with the page margin and even gaps between its children. */
export function ScrollContent({children}: {children: ReactNode}) {
  const styles = useStyles();
  const scrollProps = useFocusedInputScroll();
  return (
    <ScrollView
      {...scrollProps}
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
