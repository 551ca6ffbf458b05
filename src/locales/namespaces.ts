export { accounts } from './accounts';
export { address } from './address';
export { common } from './common';
export { home } from './home';
export { insights } from './insights';
export { photos } from './photos';
export { trends } from './trends';
