import ShapeEditorScreen from './ShapeEditorScreen.js';

export default { homes: {}, details: {}, flows: { ShapeEditor: ShapeEditorScreen } };
