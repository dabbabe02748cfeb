import {
  accountSchema,
  archiveEntrySchema,
  endpoints,
  errorResponseSchema,
  memberSummarySchema,
  outfitSchema,
  pieceSchema,
  publicOutfitSchema,
  publicPieceSchema,
  sessionSchema,
  type Endpoint,
} from '@hemlore/contract';
import { z } from 'zod';
import { createDocument, type ZodOpenApiOperationObject, type ZodOpenApiPathsObject } from 'zod-openapi';
import packageManifest from '../package.json' with { type: 'json' };

const BINARY_SCHEMA = { type: 'string', format: 'binary' } as const;
const photoUploadSchema = z.object({ photo: z.file() });

/** The resources that several operations return, which the document defines once and refers to. */
const COMPONENT_SCHEMAS = {
  Account: accountSchema,
  ArchiveEntry: archiveEntrySchema,
  ErrorResponse: errorResponseSchema,
  MemberSummary: memberSummarySchema,
  Outfit: outfitSchema,
  Piece: pieceSchema,
  PublicOutfit: publicOutfitSchema,
  PublicPiece: publicPieceSchema,
  Session: sessionSchema,
};

function describeSuccessResponse({ response, responseContentType, successStatus }: Endpoint) {
  if (!response && !responseContentType) return { [successStatus ?? 204]: { description: 'Success' } };
  const content = { [responseContentType ?? 'application/json']: { schema: response ?? BINARY_SCHEMA } };
  return { [successStatus ?? 200]: { description: 'Success', content } };
}

function describeOperation(operationId: string, endpoint: Endpoint): ZodOpenApiOperationObject {
  const { access, params, query, requestContentType = 'application/json' } = endpoint;
  const bodySchema = requestContentType === 'multipart/form-data' ? photoUploadSchema : endpoint.body;
  return {
    operationId,
    summary: endpoint.summary,
    description: access === 'moderator' ? 'Requires a moderator account.' : undefined,
    tags: endpoint.path.split('/').slice(1, 2),
    security: access === 'anonymous' ? [] : undefined,
    requestParams: { ...(params && { path: params }), ...(query && { query }) },
    requestBody: bodySchema && { required: true, content: { [requestContentType]: { schema: bodySchema } } },
    responses: { ...describeSuccessResponse(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

export const OPENAPI_FILE_URL = new URL('../../docs/openapi.json', import.meta.url);

/** Returns the text of docs/openapi.json for the contract's `endpoints`. */
export function renderOpenApiDocument(): string {
  const paths: ZodOpenApiPathsObject = {};
  for (const [operationId, endpoint] of Object.entries<Endpoint>(endpoints)) {
    const path = endpoint.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [endpoint.method.toLowerCase()]: describeOperation(operationId, endpoint) };
  }
  const document = createDocument({
    openapi: '3.1.0',
    info: { title: 'Hemlore API', version: packageManifest.version },
    security: [{ bearerToken: [] }],
    paths,
    components: {
      schemas: COMPONENT_SCHEMAS,
      responses: {
        Error: { description: 'Failure', content: { 'application/json': { schema: errorResponseSchema } } },
      },
      securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } },
    },
  });
  return `${JSON.stringify(document, null, 2)}\n`;
}
