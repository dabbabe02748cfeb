import { Typography } from '../../../components/ui/Typography';

export function CorrectionNote({ correctedQuery }: { correctedQuery: string | null | undefined }) {
  if (!correctedQuery) return null;
  return (
    <Typography role="status" variant="secondary" colour="textSubtle">
      Showing results for <Typography variant="secondaryStrong">“{correctedQuery}”</Typography>
    </Typography>
  );
}
