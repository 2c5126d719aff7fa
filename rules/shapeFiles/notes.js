/**
 * What the user should know about how a file was read: `{ kind, tone, details }`, each worded by
 * `import_<kind>`.
 */
const notesOn = ({ systems, outsideLinks, garbled }) =>
  [
    ...systems.map(({ name, approximate }) => ({
      kind: approximate ? 'converted_roughly' : 'converted',
      tone: approximate ? 'warning' : 'info',
      details: { name },
    })),
    outsideLinks > 0 && { kind: 'links', tone: 'warning', details: { count: outsideLinks } },
    garbled && { kind: 'garbled', tone: 'warning' },
  ].filter(Boolean);

export default notesOn;
