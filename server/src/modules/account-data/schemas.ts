import {z} from 'zod';

export const exportParamsSchema = z.object({
  format: z.enum(['json', 'csv']).meta({id: 'ExportFormat'}),
});

export const exportedFileSchema = z
  .object({name: z.string(), mimeType: z.string(), content: z.string()})
  .meta({id: 'ExportedFile'});

export type ExportFormat = z.infer<typeof exportParamsSchema>['format'];
export type ExportedFile = z.infer<typeof exportedFileSchema>;
