export { PostList } from './components/PostList';
export { NearbyScreen } from './screens/NearbyScreen';
