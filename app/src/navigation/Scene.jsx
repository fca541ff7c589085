/** A phone's own stack keeps the screens that are behind as they were. */
export const STACK_OPTIONS = { headerShown: false };

const Scene = ({ children }) => children;

export default Scene;
