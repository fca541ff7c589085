/** Why a file, or one of its rows or cells, cannot be read. */
export default {};
