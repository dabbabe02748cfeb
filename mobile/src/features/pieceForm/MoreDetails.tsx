import { use, useRef, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { PressableScale } from '../../../components/ui/PressableScale';
import { RowContent, rowStyle } from '../../../components/ui/RowContent';
import { useAccount } from '../../auth/useAccount';
import { spacing } from '../../styles/tokens';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { StatusField } from './ChoiceFields';
import { ClosetMakerField } from './ClosetMakerField';
import { ScrollToViewContext } from './GarmentFormScreen';
import { GarmentTextField } from './GarmentTextField';
import type { PieceFormValues } from './pieceFormValues';

const VALIDATED_FIELD_NAMES = ['designer', 'yearOrSeason', 'purchasePrice', 'notes'] as const;

export function MoreDetails() {
  const styles = useStyles();
  const { currency } = useAccount();
  const { errors } = useFormState<PieceFormValues>();
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && VALIDATED_FIELD_NAMES.some((name) => errors[name])) setIsExpanded(true);

  const scrollToView = use(ScrollToViewContext);
  const sectionRef = useRef<View>(null);
  const isScrollPendingRef = useRef(false);

  function toggleSection() {
    isScrollPendingRef.current = !isExpanded;
    setIsExpanded(!isExpanded);
  }

  // The fields mount below the viewport, and the scroll range includes them only after layout.
  function scrollToSection() {
    if (isScrollPendingRef.current && sectionRef.current) scrollToView?.(sectionRef.current);
    isScrollPendingRef.current = false;
  }

  return (
    <View ref={sectionRef} collapsable={false} style={styles.section} onLayout={scrollToSection}>
      <PressableScale
        aria-label="More details"
        aria-expanded={isExpanded}
        style={[rowStyle, styles.disclosure]}
        onPress={toggleSection}
      >
        <RowContent title="More details" subtitle="Designer, year, price, status and notes">
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />
        </RowContent>
      </PressableScale>
      {isExpanded && (
        <>
          <ClosetMakerField name="designer" />
          <GarmentTextField name="yearOrSeason" />
          <GarmentTextField name="purchasePrice" prefix={currency} />
          <StatusField />
          <GarmentTextField name="notes" />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, surfaces }) => ({
  section: { gap: spacing.lg },
  disclosure: { ...surfaces.card, borderRadius: radii.lg, paddingHorizontal: spacing.lg },
}));
