/** A problem that whoever runs a command can mend. The command line prints its message and no stack trace. */
export class OperatorError extends Error {}

const PATH_PROBLEMS = {
  EACCES: 'This user has no permission for it.',
  EEXIST: 'It is there already, and is not a folder that can be used.',
  ENOTDIR: 'Part of that path is a file, not a folder.',
  EROFS: 'It is on a read-only disk.',
};

/** Any failure of a command as a sentence. The system's own words for a bad path are a code and a call. */
export const describeFailure = ({ code, path, message }) =>
  path && PATH_PROBLEMS[code] ? `Cannot use ${path}. ${PATH_PROBLEMS[code]}` : message;
