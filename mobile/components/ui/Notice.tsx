import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { Button, type ButtonAction } from './Button';
import { Icon } from './Icon';
import { Surface } from './Surface';
import { Typography } from './Typography';
import { useAnnouncement } from './useAnnouncement';

const TONES = {
  info: { icon: 'information-circle-outline', colour: 'textSubtle' },
  warning: { icon: 'warning-outline', colour: 'warning' },
  hidden: { icon: 'eye-off-outline', colour: 'warning' },
  error: { icon: 'alert-circle-outline', colour: 'error' },
} as const;

interface NoticeProps extends Pick<ButtonAction, 'icon'> {
  message: string;
  tone?: keyof typeof TONES;
  action?: ButtonAction;
}

export function Notice({ message, tone = 'info', icon = TONES[tone].icon, action }: NoticeProps) {
  const isError = tone === 'error';
  const { colour } = TONES[tone];
  useAnnouncement(isError ? message : undefined);
  return (
    <Surface variant="recessed" style={styles.notice}>
      <View style={[layout.row, styles.message]}>
        <Icon name={icon} colour={colour} />
        <Typography role={isError ? 'alert' : undefined} variant="secondary" colour={colour} style={layout.fill}>
          {message}
        </Typography>
      </View>
      {action && <Button {...action} variant="tonal" size="small" />}
    </Surface>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end', gap: spacing.sm },
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 200 },
});
