// An upload gets a minute, and the time that its size takes at 5 kB a second.
const uploadMs = ({ size }) => 60_000 + Math.ceil((size ?? 0) / 5);

/** Uploads the file that the device keeps under `key`, and gives the server's record of it. */
export const uploadKept = async ({ device, http }, key, file, signal) =>
  http.request({
    method: 'POST',
    url: file.type === 'voice' ? '/media?as=voice' : '/media',
    data: await device.unsentFiles.asForm(key, file),
    // Without it axios tells Android's networking that the form is URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: uploadMs(file),
    signal,
  });

/** The same for a file that was just picked and goes through no queue. */
export async function uploadPicked({ device, http }, file) {
  const key = device.newId();
  try {
    await device.unsentFiles.keep(key, file.uri);
  } catch {
    throw { code: 'file_not_picked' };
  }
  return uploadKept({ device, http }, key, file).finally(() => device.unsentFiles.remove(key));
}
