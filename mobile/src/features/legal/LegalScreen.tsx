import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/ui/Icon';
import { ScrollScreen } from '../../../components/ui/ScrollScreen';
import { Typography } from '../../../components/ui/Typography';
import { layout } from '../../styles/layout';
import { MIN_TOUCH_TARGET, spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';

export interface LegalSection {
  icon: IconName;
  heading: string;
  body: string;
}

interface LegalScreenProps {
  title: string;
  introduction: string;
  sections: readonly LegalSection[];
}

export function LegalScreen({ title, introduction, sections }: LegalScreenProps) {
  const styles = useStyles();
  return (
    <ScrollScreen title={title}>
      <Typography>{introduction}</Typography>
      {sections.map(({ icon, heading, body }) => (
        <View key={heading} style={styles.section}>
          <View style={[layout.centre, styles.iconTile]}>
            <Icon name={icon} size={22} colour="accent" />
          </View>
          <View style={styles.text}>
            <Typography role="heading" aria-level={2} variant="strong">
              {heading}
            </Typography>
            <Typography variant="secondary" colour="textSubtle">
              {body}
            </Typography>
          </View>
        </View>
      ))}
    </ScrollScreen>
  );
}

const useStyles = createThemedStyles(({ colours, radii }) => ({
  section: { flexDirection: 'row', gap: spacing.md, marginTop: spacing.sm },
  iconTile: {
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.md,
    backgroundColor: colours.accentContainer,
  },
  text: { flex: 1, gap: spacing.xs },
}));
