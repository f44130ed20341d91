/** Returns the `code` of a native module's rejection when it is one of `knownCodes`. */
export function findErrorCode<Code extends string>(
  error: unknown,
  knownCodes: readonly Code[],
): Code | undefined {
  const actualCode = error instanceof Error && 'code' in error ? error.code : undefined;
  return knownCodes.find((code) => code === actualCode);
}
