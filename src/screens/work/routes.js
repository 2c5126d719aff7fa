export default { homes: {}, details: {}, flows: {} };
