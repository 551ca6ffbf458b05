export { common } from './common';
export { home } from './home';
