import { useLinkingURL } from 'expo-linking';
import { useState, type ReactElement } from 'react';
import { useServices } from '@/hooks/use-services';
import { useServerAddressStore } from '@/src/store/server-address';
import { useSessionStore } from '@/src/store/session';
import { Account } from './account';
import AcceptInviteScreen from './auth/accept-invite-screen';
import ResetPasswordScreen from './auth/reset-password-screen';
import ServerAddressScreen from './auth/server-address-screen';
import SignInScreen from './auth/sign-in-screen';

const MAILED_LINK = /\/(accept-invite|reset-password)\?(?:.*&)?code=(\w+)/;

/** Decides between the signed-out screens and the app. Sign-in leaves the address alone, so a link outlasts it. */
export function Entrance(): ReactElement {
  const { hasBuiltInAddress } = useServices();
  const address = useServerAddressStore((server) => server.address);
  const userId = useSessionStore(({ session }) => session?.userId);
  const [, linkKind, code] = MAILED_LINK.exec(useLinkingURL() ?? '') ?? [];
  const [finishedCode, setFinishedCode] = useState<string>();

  if (!hasBuiltInAddress && !address) return <ServerAddressScreen />;
  if (code && code !== finishedCode) {
    const LinkScreen = linkKind === 'accept-invite' ? AcceptInviteScreen : ResetPasswordScreen;
    return <LinkScreen key={code} code={code} onFinish={() => setFinishedCode(code)} />;
  }
  return userId ? <Account key={userId} userId={userId} /> : <SignInScreen />;
}
