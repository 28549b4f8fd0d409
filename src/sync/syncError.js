/** Every reason with which a sync session can fail. */
export const SYNC_ERROR = {
  bluetoothOff: 'bluetoothOff',
  bluetoothDenied: 'bluetoothDenied',
  bluetoothUnsupported: 'bluetoothUnsupported',
  /** Android 11 and older scan only with the location permission and with location services on. */
  locationDenied: 'locationDenied',
  locationOff: 'locationOff',
  /** This phone cannot advertise. It can still join. */
  hostingFailed: 'hostingFailed',
  nobodyFound: 'nobodyFound',
  connectionFailed: 'connectionFailed',
  /** A user rejected the code on either phone. */
  wrongCode: 'wrongCode',
  pairingTimeout: 'pairingTimeout',
  /** One phone is paired with a third phone, and its user kept that pairing. */
  otherPartner: 'otherPartner',
  partnerAppNewer: 'partnerAppNewer',
  partnerAppOlder: 'partnerAppOlder',
  silenceTimeout: 'silenceTimeout',
  linkDropped: 'linkDropped',
  /** The other phone stopped its session. */
  partnerLeft: 'partnerLeft',
  /** A frame was altered, replayed, malformed, oversized or out of order. */
  invalidFrame: 'invalidFrame',
  /** The shared records still differ after a full resend. */
  digestMismatch: 'digestMismatch',
  /** Any other exception, such as a failed database or keychain write. */
  internalError: 'internalError',
};

export function createSyncError(reason, detail) {
  const message = `Sync failed with reason "${reason}"${detail ? `: ${detail}` : ''}`;
  return Object.assign(new Error(message), { reason });
}

export function getErrorReason(error) {
  return Object.values(SYNC_ERROR).includes(error?.reason) ? error.reason : SYNC_ERROR.internalError;
}

/** Maps this phone's failure to the reason that its abort message gives to the other phone. */
export const PEER_REASON_BY_REASON = {
  [SYNC_ERROR.wrongCode]: SYNC_ERROR.wrongCode,
  [SYNC_ERROR.pairingTimeout]: SYNC_ERROR.pairingTimeout,
  [SYNC_ERROR.otherPartner]: SYNC_ERROR.otherPartner,
  [SYNC_ERROR.partnerAppNewer]: SYNC_ERROR.partnerAppOlder,
  [SYNC_ERROR.partnerAppOlder]: SYNC_ERROR.partnerAppNewer,
  [SYNC_ERROR.partnerLeft]: SYNC_ERROR.partnerLeft,
  [SYNC_ERROR.invalidFrame]: SYNC_ERROR.invalidFrame,
  [SYNC_ERROR.digestMismatch]: SYNC_ERROR.digestMismatch,
};
