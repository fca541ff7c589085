export const configure = jest.fn();
export const addEventListener = jest.fn(() => () => {});

export default { configure, addEventListener };
