// rows.js notes added assets itself.
export default ['DROP TRIGGER assetAdded'];
