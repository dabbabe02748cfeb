import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@hemlore/contract';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import markImage from '../../../assets/mark.png';
import { Illustration } from '../../../components/ui/Illustration';
import { Notice } from '../../../components/ui/Notice';
import { Screen } from '../../../components/ui/Screen';
import { Surface } from '../../../components/ui/Surface';
import { Typography } from '../../../components/ui/Typography';
import { useSession } from '../../auth/useSession';
import { useBottomInset } from '../../navigation/useBottomInset';
import { layout } from '../../styles/layout';
import { spacing } from '../../styles/tokens';
import { SocialSignInButtons } from '../socialSignIn/SocialSignInButtons';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';
import { SignInHero } from './SignInHero';

/** The space kept between the caret and the keyboard, for the error message and the submit button. */
const CARET_CLEARANCE = 132;

export function SignInScreen() {
  const { hasExpired, isAccountDeleted } = useSession();
  const paddingBottom = useBottomInset();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeForm(recipientEmail: string) {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        <View style={styles.wordmark}>
          <Illustration source={markImage} style={styles.mark} />
          <Typography variant="title">Hemlore</Typography>
        </View>
        <SignInHero />
        <View style={styles.introduction}>
          <Typography role="heading" variant="display" maxFontSizeMultiplier={1.4}>
            {isCodeSent ? 'Check your e-mail' : 'Know your closet.\nGrow the archive.'}
          </Typography>
          <Typography colour="textSubtle">
            {isCodeSent
              ? `We’ve sent a code to ${email}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes.`
              : 'Catalogue what you own, wear more of it, and share the pieces that matter.'}
          </Typography>
        </View>
        {isAccountDeleted && <Notice message="Your account has been deleted." />}
        {hasExpired && (
          <Notice tone="warning" message="Your sign-in has expired. Sign in again to sync your changes." />
        )}
        <Surface style={[layout.stack, styles.card]}>
          {isCodeSent ? (
            <CodeForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
          ) : (
            <EmailForm initialEmail={email} onCodeSent={showCodeForm} />
          )}
          {!isCodeSent && <SocialSignInButtons />}
        </Surface>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 440,
    gap: spacing.xl,
    padding: spacing.xxl,
    paddingTop: spacing.xxxl,
  },
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  mark: { width: spacing.huge, height: spacing.huge },
  introduction: { gap: spacing.sm },
  card: { padding: spacing.xl },
});
