import type { Outfit, Piece } from '@hemlore/contract';
import { lruMemoize } from '@reduxjs/toolkit';
import { replaceEqualDeep, type QueryClient } from '@tanstack/react-query';
import { compareNewestFirst } from '../collections/comparators';
import { queryKeys } from '../query/queryKeys';
import type { AppStore } from '../store/store';
import { applyMutations } from './applyMutations';
import type { ClosetOutfit, ClosetPiece } from './closetTypes';
import type { QueuedMutation } from './mutations';
import { getCachedOutfits, getCachedPieces, type RecordSet } from './recordSet';

interface ClosetRecord {
  id: string;
  createdAt: string;
}

export interface RecordList<Item> {
  /** Newest first. */
  items: Item[];
  byId: ReadonlyMap<string, Item>;
}

/** The cached server state with the queue applied on top. Whatever did not change keeps its identity. */
export interface Closet {
  pieces: RecordList<ClosetPiece>;
  outfits: RecordList<ClosetOutfit>;
  rotation: ClosetPiece[];
  hasLoadedPieces: boolean;
  hasLoadedOutfits: boolean;
}

function listRotation(pieces: ReadonlyMap<string, ClosetPiece>): ClosetPiece[] {
  const rotation: ClosetPiece[] = [];
  pieces.forEach((piece) => piece.inRotation && rotation.push(piece));
  return rotation.sort((first, second) => (first.rotationOrder ?? 0) - (second.rotationOrder ?? 0));
}

function hasSameItems<Item>(first: Item[], second: Item[]): boolean {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

/** Returns a function that indexes a record set by id and calls `convert` once per server record. */
function createIndexer<ServerItem extends ClosetRecord, Item>(convert: (serverItem: ServerItem) => Item) {
  const convertedItems = new WeakMap<ServerItem, Item>();
  return lruMemoize((recordSet: RecordSet<ServerItem> | undefined): ReadonlyMap<string, Item> => {
    const byId = new Map<string, Item>();
    for (const bucket of recordSet?.buckets ?? []) {
      for (const serverItem of bucket) {
        let item = convertedItems.get(serverItem);
        if (!item) convertedItems.set(serverItem, (item = convert(serverItem)));
        byId.set(serverItem.id, item);
      }
    }
    return byId;
  });
}

/** Reuses the records and the order of `previous` wherever they are unchanged. */
function createRecordList<Item extends ClosetRecord>(
  byId: Map<string, Item>,
  previous: RecordList<Item> = { items: [], byId: new Map() },
): RecordList<Item> {
  const items: Item[] = [];
  for (const previousItem of previous.items) {
    const item = byId.get(previousItem.id);
    if (item === previousItem) {
      items.push(item);
    } else if (item?.createdAt === previousItem.createdAt) {
      const sharedItem = replaceEqualDeep(previousItem, item);
      byId.set(item.id, sharedItem);
      items.push(sharedItem);
    }
  }
  if (items.length < byId.size) {
    byId.forEach((item) => previous.byId.get(item.id)?.createdAt !== item.createdAt && items.push(item));
    items.sort(compareNewestFirst);
  }
  return hasSameItems(items, previous.items) ? previous : { items, byId };
}

/** An external store, in the sense of `useSyncExternalStore`, of the closet on screen. */
export function createClosetView(store: AppStore, queryClient: QueryClient) {
  const indexPieces = createIndexer((piece: Piece): ClosetPiece => ({
    ...piece,
    syncState: 'synced',
    isContributionQueued: false,
  }));
  const indexOutfits = createIndexer((outfit: Outfit): ClosetOutfit => ({ ...outfit, syncState: 'synced' }));
  let closet: Closet | undefined;

  const computeCloset = lruMemoize(
    (ownerId: string, queue: QueuedMutation[], pieceSet?: RecordSet<Piece>, outfitSet?: RecordSet<Outfit>): Closet => {
      const pieces = new Map(indexPieces(pieceSet));
      const outfits = new Map(indexOutfits(outfitSet));
      const includedIds = new Set([pieceSet, outfitSet].flatMap((recordSet) => recordSet?.includedMutationIds ?? []));
      applyMutations(
        { ownerId, pieces, outfits, rotationIds: listRotation(pieces).map(({ id }) => id) },
        queue.filter(({ id }) => !includedIds.has(id)),
      );

      const pieceList = createRecordList(pieces, closet?.pieces);
      const rotation = listRotation(pieceList.byId);
      closet = {
        pieces: pieceList,
        outfits: createRecordList(outfits, closet?.outfits),
        rotation: closet && hasSameItems(rotation, closet.rotation) ? closet.rotation : rotation,
        hasLoadedPieces: pieceSet !== undefined || pieces.size > 0,
        hasLoadedOutfits: outfitSet !== undefined || outfits.size > 0,
      };
      return closet;
    },
  );

  return {
    getCloset(): Closet {
      const { account, queue } = store.getState();
      return computeCloset(account?.id ?? '', queue, getCachedPieces(queryClient), getCachedOutfits(queryClient));
    },

    subscribe(listener: () => void): () => void {
      const unsubscribeFromStore = store.subscribe(listener);
      const unsubscribeFromCache = queryClient.getQueryCache().subscribe(({ type, query }) => {
        if (type === 'updated' && query.queryKey[0] === queryKeys.closet[0]) listener();
      });
      return () => {
        unsubscribeFromStore();
        unsubscribeFromCache();
      };
    },
  };
}
export type ClosetView = ReturnType<typeof createClosetView>;
