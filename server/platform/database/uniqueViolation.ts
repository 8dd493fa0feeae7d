const CODES = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

export function isUniqueViolation(error: unknown): boolean {
  return CODES.includes(String((error as { code?: string }).code));
}
