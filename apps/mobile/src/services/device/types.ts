import type { Account } from '@dermomap/core';
import type { ConnectionPorts } from '../network/connection';
import type { Engine } from '../sync/engine';
import type { Disk, Keychain } from '../vault/ports';

/** All that differs between a phone, a browser and a test. */
export interface Platform extends ConnectionPorts {
  openDisk(): Promise<Disk>;
  keychain: Keychain;
  newId(): string;
  /** The server's address until another is chosen. */
  server: string;
  photoCacheBytes: number;
  /** The room for originals that are kept after their upload, against a restore of the server. */
  sentPhotoBytes: number;
  /** How many patients' charts a workspace keeps. */
  mostCharts: number;
}

export interface DeviceState {
  /** `key_missing` and `unreadable`: the stored data cannot be opened, for good or just now. `too_new`: a newer app wrote it. */
  status:
    | 'opening'
    | 'key_missing'
    | 'unreadable'
    | 'too_new'
    | 'other_tab'
    | 'insecure'
    | 'signed_out'
    | 'signed_in';
  server: string;
  account?: Account;
  /** One for each workspace. All of them send, whichever is on screen. */
  engines: Engine[];
  chosen?: Engine;
  /** Why the last sign-in ended, if the user did not end it. */
  ended?: 'expired' | 'deactivated' | 'needs_second_factor';
}

/** What checks the password of this sign-in while the server is out of reach. */
export interface PasswordProof {
  salt: string;
  hash: string;
}
