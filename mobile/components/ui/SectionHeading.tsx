import { StyleSheet, View } from 'react-native';
import { layout } from '../../src/styles/layout';
import { spacing } from '../../src/styles/tokens';
import { Button, type ButtonAction } from './Button';
import { Typography } from './Typography';

export function SectionHeading({ title, action }: { title: string; action?: ButtonAction }) {
  return (
    <View style={layout.row}>
      <Typography
        role="heading"
        aria-level={2}
        variant="overline"
        colour="textSubtle"
        numberOfLines={2}
        style={layout.fill}
      >
        {title}
      </Typography>
      {action && <Button {...action} variant="text" size="small" style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({ action: { marginRight: -spacing.sm } });
