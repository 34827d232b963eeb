import { SignInScreen } from './SignInScreen';
import { useSession } from './useSession';

/** Shows Sign in at the screen's own address, so that a link still leads to its post afterwards. */
export const membersOnly = (Content) =>
  function MembersOnly(props) {
    const session = useSession();
    if (session === undefined) return null;
    return session ? <Content user={session.user} {...props} /> : <SignInScreen />;
  };
