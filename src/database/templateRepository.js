import { TEMPLATE_FIELDS } from '../domain/schemas/template';
import { upsertRows } from './statements';

export function upsertTemplates(connection, templates) {
  return upsertRows(connection, 'templates', TEMPLATE_FIELDS, templates);
}
