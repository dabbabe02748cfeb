import { MAX_DAILY_STYLIST_REQUEST_COUNT } from '@hemlore/contract';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '../../../components/ui/Button';
import { Screen } from '../../../components/ui/Screen';
import { ScreenHeader } from '../../../components/ui/ScreenHeader';
import { usePiece } from '../../sync/useCloset';
import { SearchButton } from '../search/SearchButton';
import { StylistForm, type StylistOptions } from './StylistForm';
import { StylistResults } from './StylistResults';
import { useStylist, useStylistStatus } from './useStylist';

export function StylistScreen({ anchorPieceId = '' }: { anchorPieceId?: string }) {
  const stylist = useStylist();
  const status = useStylistStatus().data;
  const [options, setOptions] = useState<StylistOptions>({ occasion: 'Everyday', mood: null, source: 'closet' });
  const requestedAnchor = usePiece(anchorPieceId);
  const anchor = requestedAnchor?.lifecycleStatus === 'active' ? requestedAnchor : undefined;
  const { result } = stylist;

  function changeAnchor(pieceId: string | undefined) {
    router.setParams({ anchorPieceId: pieceId });
    stylist.clearResult();
  }

  return (
    <Screen>
      <ScreenHeader
        title="Stylist"
        leading="none"
        actions={
          <>
            <SearchButton scope="closet" />
            <Button label="Outfits" icon="albums-outline" variant="recessed" onPress={() => router.push('/outfits')} />
          </>
        }
        subtitle={
          status
            ? `${status.remainingRequestCount} of ${MAX_DAILY_STYLIST_REQUEST_COUNT} requests left today`
            : 'Outfits from your own closet'
        }
      />
      {result && result.request.anchorPieceId === anchor?.id ? (
        <StylistResults stylist={stylist} {...result} />
      ) : (
        <StylistForm
          stylist={stylist}
          options={options}
          onOptionsChange={setOptions}
          anchor={anchor}
          onAnchorChange={changeAnchor}
        />
      )}
    </Screen>
  );
}
