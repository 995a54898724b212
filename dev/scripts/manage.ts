import { runManage } from './environment';

runManage(process.argv.slice(2));
