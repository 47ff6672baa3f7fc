export async function up({ table, addColumn, index, column }) {
  await addColumn('organizations', 'requireTwoStep', column.counter);

  await addColumn('agents', 'temporaryPasswordUntil', column.optionalInteger);
  await addColumn('agents', 'twoStepKey', column.optionalText);
  await addColumn('agents', 'twoStepOn', column.counter);
  await addColumn('agents', 'twoStepCounter', column.counter);
  await addColumn('agents', 'photoId', column.optionalKey);

  await addColumn('signIns', 'deviceName', column.optionalText);
  await addColumn('signIns', 'address', column.optionalText);
  await addColumn('signIns', 'renewedAt', column.counter);
  await addColumn('signIns', 'rotatedAt', column.counter);
  await addColumn('signIns', 'rotatedBy', column.optionalKey);
  await index('signInsByExpiry', 'signIns', ['endedAt', 'expiresAt']);
  await index('tokensByExpiry', 'tokens', ['expiresAt']);

  await addColumn('auditEntries', 'subjectId', column.optionalKey);

  const ofAgent = { orgId: column.ownedBy('organizations'), agentId: column.ownedBy('agents') };

  await table('recoveryCodes', { ...ofAgent, hash: column.key }, (codes) =>
    codes.addPrimaryKeyConstraint('recoveryCodesByAgent', ['agentId', 'hash']),
  );

  await table('knownDevices', { ...ofAgent, hash: column.key, usedAt: column.integer }, (devices) =>
    devices.addPrimaryKeyConstraint('knownDevicesByAgent', ['agentId', 'hash']),
  );

  await table('agentPhotos', { id: column.id, ...ofAgent, jpegBase64: column.text });
  await index('agentPhotosByAgent', 'agentPhotos', ['agentId']);

  // Not an organization's own: accounts that do not exist are counted alike.
  await table(
    'signInMisses',
    { account: column.key, source: column.key, count: column.integer, lastAt: column.integer },
    (misses) => misses.addPrimaryKeyConstraint('signInMissesByAccount', ['account', 'source']),
  );
  await index('signInMissesByTime', 'signInMisses', ['lastAt']);
}
