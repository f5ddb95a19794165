import { createStore } from 'zustand/vanilla';
import { hasErrorCode } from '../../errors/hasErrorCode';
import type { ReadableStore } from '../../storage/ReadableStore';
import { isProfileReadOnly } from '../isProfileReadOnly';
import type { SessionContext } from '../SessionContext';
import type { SshConnectionPool } from '../SshConnectionPool';
import type { SshLease } from '../SshLease';
import { ShellSession } from './ShellSession';

interface ShellList {
  /** In the order of opening. It is a new array whenever a shell's status changes. */
  shells: ShellSession[];
  /** The shell on screen. */
  selectedShell: ShellSession | null;
}

/** Owns the shells of every profile, which stay open until they exit or the user closes them. */
export class ShellManager {
  private readonly store = createStore<ShellList>(() => ({ shells: [], selectedShell: null }));
  readonly state: ReadableStore<ShellList> = this.store;
  private readonly lastSelectedNumbers = new Map<string, number>();
  private readonly context: SessionContext;
  private readonly sshPool: SshConnectionPool;

  constructor(context: SessionContext, sshPool: SshConnectionPool) {
    this.context = context;
    this.sshPool = sshPool;
    context.stores.profiles.subscribe(() => this.closeShellsOfDeletedProfiles());
  }

  /** Opens and selects another shell. */
  openShell(profileId: string): ShellSession {
    const usedNumbers = this.listProfileShells(profileId).map((shell) => shell.number);
    let number = 1;
    while (usedNumbers.includes(number)) number += 1;

    const shell = new ShellSession({
      profileId,
      number,
      driver: this.context.driver,
      acquireLease: () => this.acquireLease(profileId),
      isReadOnly: () => this.isReadOnly(profileId),
    });
    shell.state.subscribe(({ error, hasConnected, status }) => {
      const isLoginCancelled = status === 'offline' && !hasConnected && hasErrorCode(error, 'connectionCancelled');
      if (isLoginCancelled) this.closeShell(shell);
      else this.store.setState(({ shells }) => ({ shells: [...shells] }));
    });
    this.store.setState(({ shells }) => ({ shells: [...shells, shell] }));
    this.selectShell(shell);
    void shell.connect();
    return shell;
  }

  /** Selects the profile's last used shell, and opens one if it has none. */
  showProfile(profileId: string): void {
    this.selectShell(this.findLastUsedShell(profileId) ?? this.openShell(profileId));
  }

  /** Removes the previous selection if it has exited or never connected, since there is nothing to return to. */
  selectShell(shell: ShellSession | null): void {
    const previousShell = this.store.getState().selectedShell;
    if (shell === previousShell) return;
    if (shell) this.lastSelectedNumbers.set(shell.profileId, shell.number);
    this.store.setState({ selectedShell: shell });

    if (!previousShell) return;
    const { status, hasConnected } = previousShell.state.getState();
    if (status === 'exited' || !hasConnected) this.removeShell(previousShell);
  }

  /** The selection moves only within the profile, so that the next key press never goes to another host. */
  closeShell(shell: ShellSession): void {
    this.removeShell(shell);
    if (this.store.getState().selectedShell === shell) this.selectShell(this.findLastUsedShell(shell.profileId));
  }

  closeAllShells(): void {
    for (const shell of this.store.getState().shells) this.closeShell(shell);
  }

  /** Opens a shell in place of `shell`, whose number becomes free for it. */
  replaceShell(shell: ShellSession): void {
    this.removeShell(shell);
    this.openShell(shell.profileId);
  }

  resumeShells(): void {
    for (const shell of this.store.getState().shells) void shell.resume();
  }

  setDisplaysSuspended(isSuspended: boolean): void {
    for (const shell of this.store.getState().shells) shell.output.setDisplaySuspended(isSuspended);
  }

  private removeShell(shell: ShellSession): void {
    this.store.setState(({ shells }) => ({ shells: shells.filter((other) => other !== shell) }));
    void shell.close();
  }

  private listProfileShells(profileId: string): ShellSession[] {
    return this.store.getState().shells.filter((shell) => shell.profileId === profileId);
  }

  private findLastUsedShell(profileId: string): ShellSession | null {
    const shells = this.listProfileShells(profileId);
    return shells.find(({ number }) => number === this.lastSelectedNumbers.get(profileId)) ?? shells.at(-1) ?? null;
  }

  private acquireLease(profileId: string): SshLease {
    const profile = this.context.stores.profiles.find(profileId);
    if (profile?.kind !== 'ssh') throw new Error(`profileId must name an SSH profile, received ${profileId}`);
    return this.sshPool.acquire(profile);
  }

  /** Reads the stored profile, so turning read-only on also applies to the shells that are open. */
  private isReadOnly(profileId: string): boolean {
    const { profiles } = this.context.stores;
    const profile = profiles.find(profileId);
    return !profile || isProfileReadOnly(profile, profiles.getState());
  }

  private closeShellsOfDeletedProfiles(): void {
    for (const shell of this.store.getState().shells) {
      if (!this.context.stores.profiles.find(shell.profileId)) this.closeShell(shell);
    }
  }
}
