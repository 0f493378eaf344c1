import { mountApp } from '../../web/mountApp';
import { DemoLogins } from './DemoLogins';

mountApp({ SignInFooter: DemoLogins });
