import { checkDepth } from './limits.js';

const checkNesting = (value, depth) => {
  if (typeof value !== 'object' || !value) return;
  checkDepth(depth);
  Object.values(value).forEach((inner) => checkNesting(inner, depth + 1));
};

const plainValue = (value) => {
  if (typeof value === 'string')
    return (value.includes('\r') ? value.replace(/\r\n?/g, '\n') : value).trim() || null;
  if (typeof value === 'number') return Number.isFinite(value) ? value : null;
  if (typeof value !== 'object' || !value) return value;
  checkNesting(value, 1);
  return JSON.stringify(value);
};

/** A feature's properties as text, numbers and booleans, without the blank ones. */
export const plainProperties = (entries) => {
  const properties = {};
  for (const entry of entries) {
    const value = plainValue(entry[1]) ?? null;
    if (value !== null) properties[entry[0].trim()] = value;
  }
  return properties;
};
