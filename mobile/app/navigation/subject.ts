/** The id or public code of what a screen shows. */
export function subjectOf(route: { params?: object } | undefined): string | undefined {
  const { id, publicCode }: { id?: string; publicCode?: string } = route?.params ?? {};
  return id ?? publicCode;
}
