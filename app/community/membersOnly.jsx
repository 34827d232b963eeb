import { CommunityProvider, useSession } from '@/context/community';
import { SignInScreen } from './SignInScreen';

/** Shows Sign in at the screen's own address, so that a link still leads to its post afterwards. */
export const membersOnly = (Content) =>
  function MembersOnly(props) {
    const session = useSession();
    if (session === undefined) return null;
    return (
      <CommunityProvider>
        {session ? (
          <Content key={session.user.id} user={session.user} {...props} />
        ) : (
          <SignInScreen />
        )}
      </CommunityProvider>
    );
  };
