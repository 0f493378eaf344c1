import { createDownloadLink } from '../access/signedLinks';
import { defineDownloadRoute, defineRoute, type Route } from '../http/defineRoute';
import { sendGeneratedFile } from '../http/sendAttachment';
import { prepareDataExport } from '../queries/dataExport/dataExport';

export const dataExportRoutes: Route[] = [
  defineDownloadRoute({
    method: 'get',
    path: '/me/export.zip',
    summary: 'Download my data as a ZIP',
    responseMediaType: 'application/zip',
    handle: (context, { response }) => sendGeneratedFile(response, prepareDataExport(context)),
  }),
  defineRoute({
    method: 'post',
    path: '/me/export.zip/link',
    summary: 'Create a signed link to my data as a ZIP',
    status: 201,
    handle: (context) =>
      Promise.resolve(createDownloadLink(context, '/me/export.zip', prepareDataExport(context))),
  }),
];
