import { TEMPLATE_FIELDS } from '../domain/schemas/template';
import { upsertRows } from './sqlHelpers';

export async function listTemplates(connection) {
  const rows = await connection.getAllAsync('SELECT * FROM templates ORDER BY sortOrder, rowid');
  return rows.map((row) => ({ ...row, is24HourShift: row.is24HourShift === 1 }));
}

export function upsertTemplates(connection, templates) {
  return upsertRows(connection, 'templates', TEMPLATE_FIELDS, templates);
}

/** Foreign keys unlink the template's shifts and turn its rotation days off. */
export function deleteTemplateById(connection, templateId) {
  return connection.runAsync('DELETE FROM templates WHERE id = ?', [templateId]);
}
