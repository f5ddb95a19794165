import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { CertificateSheet } from './prompts/CertificateSheet';
import { ChallengeSheet } from './prompts/ChallengeSheet';
import type { PromptQueue } from './prompts/createPromptQueue';
import { CredentialsSheet } from './prompts/CredentialsSheet';
import { HostKeySheet } from './prompts/HostKeySheet';

export function SessionPrompts({ queue }: { queue: PromptQueue }): ReactNode {
  const entry = useStore(queue.entries, (entries) => entries[0]);
  if (!entry) return null;

  const { id, prompt } = entry;
  switch (prompt.kind) {
    case 'confirmHostKey':
      return <HostKeySheet key={id} {...prompt} />;
    case 'confirmCertificate':
      return <CertificateSheet key={id} {...prompt} />;
    case 'requestCredentials':
      return <CredentialsSheet key={id} {...prompt} />;
    case 'answerChallenge':
      return <ChallengeSheet key={id} {...prompt} />;
  }
}
