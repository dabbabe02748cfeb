import { randomUUID } from 'node:crypto';
import type {
  CreateOutfitBody,
  CreatePieceBody,
  Outfit,
  Piece,
  UpdatePieceBody,
  UploadedPhoto,
} from '@hemlore/contract';
import supertest from 'supertest';
import { generatePhoto } from './photos.ts';

type PieceOptions = Partial<CreatePieceBody>;

/** Returns the ISO timestamp that is `offsetMs` from now. */
export function getTimestamp(offsetMs = 0): string {
  return new Date(Date.now() + offsetMs).toISOString();
}

export function buildPieceBody(fields: object) {
  return { id: randomUUID(), name: 'Black blazer', category: 'outerwear', updatedAt: getTimestamp(), ...fields };
}

export function createApiClient(serverUrl: string, accessToken?: string) {
  /** `target` is a path, or an absolute URL whose origin is replaced by `serverUrl`. */
  function createSender(method: 'get' | 'post' | 'put' | 'patch' | 'delete' | 'options') {
    return (target: string, body?: object | string) => {
      const request = supertest(serverUrl)[method](target.replace(/^https?:\/\/[^/]+/, ''));
      if (accessToken) request.auth(accessToken, { type: 'bearer' });
      return body === undefined ? request : request.send(body);
    };
  }
  const post = createSender('post');
  const patch = createSender('patch');
  const sendPhoto = (content: Buffer) => post('/media').attach('photo', content, 'photo.jpg');

  async function uploadPhoto(content?: Buffer): Promise<UploadedPhoto> {
    return (await sendPhoto(content ?? (await generatePhoto())).expect(201)).body;
  }

  async function createPiece(fields: PieceOptions = {}): Promise<Piece> {
    const photoKey = fields.photoKey ?? (await uploadPhoto()).photoKey;
    return (await post('/pieces', buildPieceBody({ ...fields, photoKey })).expect(201)).body;
  }

  return {
    get: createSender('get'),
    put: createSender('put'),
    patch,
    delete: createSender('delete'),
    options: createSender('options'),
    post,
    sendPhoto,
    uploadPhoto,
    createPiece,
    /** Creates pieces in order, named "Piece 1" onwards. They share one photo unless `fields` has a `photoKey`. */
    async createPieces(count: number, fields: PieceOptions | ((index: number) => PieceOptions) = {}) {
      const { photoKey } = await uploadPhoto();
      const pieces: Piece[] = [];
      for (let index = 0; index < count; index++) {
        const overrides = typeof fields === 'function' ? fields(index) : fields;
        pieces.push(await createPiece({ name: `Piece ${index + 1}`, photoKey, ...overrides }));
      }
      return pieces;
    },
    async updatePiece(id: string, changes: Partial<UpdatePieceBody>): Promise<Piece> {
      return (await patch(`/pieces/${id}`, { updatedAt: getTimestamp(), ...changes }).expect(200)).body;
    },
    async createOutfit(pieceIds: string[], fields: Partial<CreateOutfitBody> = {}): Promise<Outfit> {
      const defaults = { id: randomUUID(), name: 'Gallery opening', updatedAt: getTimestamp() };
      return (await post('/outfits', { ...defaults, ...fields, pieceIds }).expect(201)).body;
    },
  };
}
export type ApiClient = ReturnType<typeof createApiClient>;
