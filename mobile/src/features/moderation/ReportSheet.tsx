import {
  endpoints,
  MAX_REPORT_NOTE_LENGTH,
  REPORT_REASONS,
  reportFieldsSchema,
  type ReportFields,
  type ReportTarget,
} from '@hemlore/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { ChoiceChips } from '../../../components/ui/ChoiceChips';
import { Field } from '../../../components/ui/Field';
import { FormTextField } from '../../../components/ui/FormTextField';
import { Sheet, type SheetVisibilityProps } from '../../../components/ui/Sheet';
import { useToast } from '../../../components/ui/ToastProvider';
import { Typography } from '../../../components/ui/Typography';
import { useApi } from '../../api/useApi';
import { layout } from '../../styles/layout';
import { REPORT_REASON_LABELS } from './reportLabels';

interface ReportFormSheetProps extends SheetVisibilityProps {
  target: ReportTarget;
}

function ReportFormSheet({ target, isVisible, onClose }: ReportFormSheetProps) {
  const api = useApi();
  const showToast = useToast();
  const { control, handleSubmit, reset } = useForm({
    resolver: zodResolver(reportFieldsSchema),
    defaultValues: { note: '' },
  });
  const { field: reasonField, fieldState: reasonState } = useController({ control, name: 'reason' });

  async function sendReport(fields: ReportFields) {
    await api.request(endpoints.createReport, { body: { ...target, ...fields } });
    onClose();
    reset();
    showToast({ message: 'Report sent. A moderator will take a look.' });
  }

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={`Report ${target.targetType}`}
      footer={<Button label="Send report" size="large" onPress={() => handleSubmit(sendReport)()} />}
    >
      <View style={layout.stack}>
        <Typography variant="secondary" colour="textSubtle">
          Only moderators see your report and who sent it.
        </Typography>
        <Field label="Reason" role="radiogroup" error={reasonState.error?.message}>
          <ChoiceChips
            options={REPORT_REASONS}
            labels={REPORT_REASON_LABELS}
            selected={reasonField.value}
            onToggle={reasonField.onChange}
          />
        </Field>
        <FormTextField
          control={control}
          name="note"
          label="Note (optional)"
          placeholder="What should we know?"
          maxCharacterCount={MAX_REPORT_NOTE_LENGTH}
          multiline
        />
      </View>
    </Sheet>
  );
}

/** Open while `target` is set. Closing keeps the draft until another target is reported. */
export function ReportSheet({ target, onClose }: { target: ReportTarget | null; onClose: () => void }) {
  const [draftTarget, setDraftTarget] = useState(target);
  if (target && target.targetId !== draftTarget?.targetId) setDraftTarget(target);
  if (!draftTarget) return null;
  return (
    <ReportFormSheet key={draftTarget.targetId} target={draftTarget} isVisible={target !== null} onClose={onClose} />
  );
}
