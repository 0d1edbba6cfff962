/** As `spellingOf` leaves them: 第1種, 準2級, 乙種第4類, and "level 2" at the end. */
const GRADE = /[甲乙丙]種(?:第?\d類)?|(?<!\d)第?準?\d[級種]|[特上中初]級|(?:level|grade|れべる|lv)(\d)$/;

/** A certificate's name and its grade, which may stand before it, after it or inside it. */
export function splitGrade(spelling: string): { name: string; grade: string } | undefined {
  const [grade, level] = GRADE.exec(spelling) ?? [];
  if (!grade) return undefined;
  return { name: spelling.replace(GRADE, ''), grade: level ? `${level}級` : grade.replace('第', '') };
}
