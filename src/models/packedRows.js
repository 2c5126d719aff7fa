/**
 * The rows of a query that has these `columns`, fetched as one JSON text. For thousands of rows that
 * is several times quicker in a browser. A number may lose its last digits.
 */
const selectPacked = async (reader, columns, sql, params) => {
  const pairs = columns.map((name) => `'${name}', "${name}"`);
  const packing = `SELECT json_group_array(json_object(${pairs})) AS packed FROM (${sql})`;
  return JSON.parse((await reader.get(packing, params)).packed);
};

export default selectPacked;
