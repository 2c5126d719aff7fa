/** Holds a screen or a tab. A phone's navigator keeps covered ones out of reach by itself. */
const Scene = ({ children }) => children;

export default Scene;
