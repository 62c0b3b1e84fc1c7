export { createFakeFileSharing as createBrowserFileSharing } from '../fakes/fakeFileSharing';
