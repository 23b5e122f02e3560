export interface EditVersion {
  updatedAt: Date;
  deleted: boolean;
}

/** The latest edit wins, and a deletion wins a tie. */
export function isNewerEdit(edit: EditVersion, stored: EditVersion): boolean {
  const differenceMs = edit.updatedAt.getTime() - stored.updatedAt.getTime();
  return differenceMs === 0
    ? edit.deleted && !stored.deleted
    : differenceMs > 0;
}

/** Returns the winning edit of each title. */
export function selectLatestEdits<Edit extends {titleId: string}>(
  edits: Edit[],
  getVersion: (edit: Edit) => EditVersion,
): Edit[] {
  const editsByTitleId = new Map<string, Edit>();
  for (const edit of edits) {
    const latestEdit = editsByTitleId.get(edit.titleId);
    if (!latestEdit || isNewerEdit(getVersion(edit), getVersion(latestEdit))) {
      editsByTitleId.set(edit.titleId, edit);
    }
  }
  return [...editsByTitleId.values()];
}
