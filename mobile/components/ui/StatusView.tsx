import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { createThemedStyles } from '../../src/theme/createThemedStyles';
import { Button, type ButtonAction } from './Button';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

const TILE_SIZE = 112;

export interface StatusViewProps {
  icon?: IconName;
  title: string;
  message?: string;
  action?: ButtonAction;
  children?: ReactNode;
}

/** An empty, offline or error state. It scrolls when large text makes it taller than its parent. */
export function StatusView({ icon, title, message, action, children }: StatusViewProps) {
  const styles = useStyles();
  return (
    <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled" contentContainerStyle={layout.grow}>
      <View style={layout.grow} />
      <View style={[layout.centre, styles.container]}>
        {icon && (
          <View style={[layout.centre, styles.tile]}>
            <Icon name={icon} size={48} colour="accent" />
          </View>
        )}
        <View style={styles.text}>
          <Typography role="heading" aria-level={2} variant="title" align="center" maxFontSizeMultiplier={1.5}>
            {title}
          </Typography>
          {message ? (
            <Typography colour="textSubtle" align="center">
              {message}
            </Typography>
          ) : null}
        </View>
        {action && <Button {...action} size="large" style={styles.action} />}
        {children}
      </View>
      <View style={styles.bottomSpacer} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  container: { gap: spacing.xl, paddingHorizontal: spacing.xxl, paddingVertical: spacing.huge },
  // Content above the centre stays visible while the keyboard is open.
  bottomSpacer: { flexGrow: 2 },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.lg * 2, backgroundColor: colours.accentContainer },
  text: { width: '100%', maxWidth: 340, gap: spacing.sm },
  action: { minWidth: 180, maxWidth: '100%', paddingHorizontal: spacing.xxl },
}));
