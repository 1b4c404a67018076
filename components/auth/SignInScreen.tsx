import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {useLayout} from '../../stylesheets/layout';
import {createStyles} from '../../stylesheets/theme';
import {MAX_BAR_FONT_SCALE} from '../../stylesheets/tokens';
import {Logo} from '../ui/Logo';
import {Text} from '../ui/Text';
import {CodeForm} from './CodeForm';
import {EmailForm} from './EmailForm';

export function SignInScreen({hasPendingInvite}: {hasPendingInvite: boolean}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {isTablet} = useLayout();
  const insets = useSafeAreaInsets();
  const scrollView = useRef<ScrollView>(null);
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(address: string) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}
    >
      <ScrollView
        ref={scrollView}
        // Keeps the form, not the logo, in view when the keyboard opens.
        onLayout={() => scrollView.current?.scrollToEnd({animated: false})}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isTablet && styles.centered]}
      >
        <View style={[styles.brand, !isTablet && styles.content]}>
          <Logo width={116} />
          <Text variant="display" color="onSolid" allowFontScaling={false}>
            Trenchlog
          </Text>
          <Text
            color="onSolidMuted"
            align="center"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t('auth.tagline')}
          </Text>
        </View>
        <View
          style={[
            styles.sheet,
            isTablet ? styles.card : {paddingBottom: insets.bottom + 12},
          ]}
        >
          {isCodeSent ? (
            <CodeForm
              email={email}
              onChangeEmail={() => setIsCodeSent(false)}
            />
          ) : (
            <EmailForm
              initialEmail={email}
              hasPendingInvite={hasPendingInvite}
              onCodeSent={showCodeForm}
            />
          )}
        </View>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.bar},
  content: {flexGrow: 1},
  centered: {justifyContent: 'center', gap: 16, paddingBottom: 48},
  brand: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  sheet: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    gap: 14,
    paddingHorizontal: 20,
    paddingTop: 24,
    borderTopLeftRadius: 24,
    borderTopRightRadius: 24,
    backgroundColor: colors.background,
  },
  card: {borderRadius: 24, paddingBottom: 24},
}));
