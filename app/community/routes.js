import { FeedScreen } from './FeedScreen';
import { PostScreen } from './PostScreen';

export const routes = {
  Community: { screen: FeedScreen, path: 'community' },
  Post: { screen: PostScreen, path: 'community/posts/:postId' },
};
