import { auth } from './auth';
import { carWash } from './car-wash';
import { common } from './common';
import { events } from './events';
import { home } from './home';
import { legal } from './legal';
import { map } from './map';
import { membership } from './membership';
import { more } from './more';
import { notifications } from './notifications';
import { order } from './order';
import { payment } from './payment';
import { receipt } from './receipt';
import { reservation } from './reservation';
import { station } from './station';
import { widget } from './widget';

export const en = {
  auth,
  carWash,
  common,
  events,
  home,
  legal,
  map,
  membership,
  more,
  notifications,
  order,
  payment,
  receipt,
  reservation,
  station,
  widget,
};
