import { idParamsSchema } from '@quadside/rules/common/schemas';
import { signedLinkQuerySchema, uploadFieldsSchema } from '@quadside/rules/files/schemas';
import { loadAttachment } from '../access/files';
import { createSignedLink, loadSignedAttachment } from '../access/signedLinks';
import { createAttachment } from '../actions/files/createAttachment';
import { definePublicRoute, defineRoute, type Route } from '../http/defineRoute';
import { receiveUpload } from '../http/receiveUpload';
import { sendAttachment, sendThumbnail } from '../http/sendAttachment';
import { presentAttachment } from '../presenters/files';
import { getTextPreview } from '../queries/files/textPreview';
import { THUMBNAIL_MIME_TYPE } from '../services/thumbnails';

export const fileRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/attachments',
    summary: 'Upload a file as multipart form data',
    multipartFields: uploadFieldsSchema,
    status: 201,
    async handle(context, input) {
      return presentAttachment(
        await receiveUpload(context, input, (upload) => createAttachment(context, upload)),
      );
    },
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/:id',
    summary: 'Download a file, or a byte range of it',
    params: idParamsSchema,
    responseMediaType: '*/*',
    async handle(context, { params, response }) {
      await sendAttachment(context, response, await loadAttachment(context, params.id));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/:id/thumbnail',
    summary: 'Download the thumbnail of an image',
    params: idParamsSchema,
    responseMediaType: THUMBNAIL_MIME_TYPE,
    async handle(context, { params, response }) {
      await sendThumbnail(context, response, await loadAttachment(context, params.id));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/attachments/:id/text',
    summary: 'Get the start of a text file, decoded',
    params: idParamsSchema,
    async handle(context, { params }) {
      return getTextPreview(context, await loadAttachment(context, params.id));
    },
  }),
  defineRoute({
    method: 'post',
    path: '/attachments/:id/link',
    summary: 'Create a signed link that opens a file for five minutes',
    params: idParamsSchema,
    status: 201,
    async handle(context, { params }) {
      return createSignedLink(context, await loadAttachment(context, params.id));
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/attachments/:id/signed/:fileName',
    summary: 'Download a file through a signed link',
    params: idParamsSchema,
    query: signedLinkQuerySchema,
    responseMediaType: '*/*',
    async handle(context, { params, query, response }) {
      const attachment = await loadSignedAttachment(context, params.id, query);
      await sendAttachment(context, response, attachment, query.disposition);
    },
  }),
];
