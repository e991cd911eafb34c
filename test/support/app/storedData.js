/** The `{path, mimeType, text}` that the share sheet received last. */
export function getSharedFile({ share, files }) {
  const file = share.sharedFiles.at(-1);
  return { ...file, text: files.exportedFiles.get(file.path) };
}

export async function readStoredProfile({ profileRepository }) {
  const profiles = await profileRepository.listAll();
  expect(profiles).toHaveLength(1);
  return profiles[0];
}

/** Every stored transfer log, oldest first. */
export async function readLogs({ database, transferLogRepository }) {
  const rows = await database.execute('SELECT id FROM transferLogs');
  return transferLogRepository.listByIds(rows.map(({ id }) => id));
}
