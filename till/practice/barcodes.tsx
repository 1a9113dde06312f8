import { mountPage } from './mountPage';
import { BarcodeSheet } from './parts/BarcodeSheet';
import './styles/base.css';
import './styles/sheet.css';

void mountPage(setup => <BarcodeSheet setup={setup} />);
