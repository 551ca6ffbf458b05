export { accounts } from './accounts';
export { common } from './common';
export { home } from './home';
export { insights } from './insights';
