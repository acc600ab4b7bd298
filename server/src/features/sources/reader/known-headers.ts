import type { Field, SourceKind } from '@bellwether/contract/sources/mapping';
import { keyOf } from './cells';

type HeaderLists = Partial<Record<Field, string[]>>;

function headers(list: string): string[] {
  return list.split(',').map(keyOf);
}

const MEMBER_ID = `Client ID, Customer ID, Member ID, User ID, Person ID, Contact ID, Student ID, Athlete ID, External ID,
  Member number, Member no, Client number, Customer number, Barcode ID, ID de cliente, Número de socio`;

const PERSON: HeaderLists = {
  memberId: headers(MEMBER_ID),
  firstName: headers(
    'First name, Client first name, Customer first name, Member first name, Given name, Forename, First',
  ),
  lastName:
    headers(`Last name, Client last name, Customer last name, Member last name, Family name, Surname, Last,
    Apellidos, Apellido`),
  fullName:
    headers(`Full name, Customer name, Client name, Member name, Name, Client, Customer, Member, Display name,
    Student name, Student, Athlete name, Athlete, Nombre completo, Nombre, Cliente, Socio`),
  email: headers(
    'Email, Customer email, Email address, Client email, Member email, Primary email, Correo electrónico, Correo',
  ),
  phone:
    headers(`Mobile phone, Cell, Cell phone, Mobile, Mobile number, Phone, Phone number, Customer phone, Client phone,
    Telephone, Tel, Home phone, Móvil, Celular, Teléfono`),
};

const STUDIO =
  headers(`Location, Studio, Home location, Home studio, Location name, Studio name, Home location name,
  Sale location, Visit location, Site, Club, Branch, Venue, Location ID, Studio ID, Site ID, Estudio, Sede, Centro`);

/** The headers that exports give each field. Where two fit, the earlier wins. */
export const KNOWN_HEADERS: Record<SourceKind, HeaderLists> = {
  members: {
    studio: STUDIO,
    plan: headers(`Membership, Membership type, Plan, Membership name, Plan name, Membership plan, Contract, Pricing option,
      Package, Membresía, Tarifa`),
    ...PERSON,
    memberId: headers(`${MEMBER_ID}, ID`),
    status:
      headers(`Status, Mbr. Status, Client status, Membership status, Member status, Customer status, Contract status,
      Account status, Is active, Active, Estado`),
    frozen: headers(
      'Frozen, Is on hold, On hold, Is frozen, Suspended, Is suspended, Paused, Is paused, Congelado',
    ),
    frozenUntil:
      headers(`Freeze end date, Frozen until, Freeze end, Freeze until, Hold end date, Hold end, Hold until,
      On hold until, Suspension end date, Suspended until, Paused until, Resume date, Congelado hasta`),
    dues: headers(
      'Dues, Monthly dues, Monthly fee, Membership fee, Autopay amount, Membership price, Price, Fee, Cuota',
    ),
    joinedOn: headers(`Join date, Member since, Joined, Joined on, Joined at, Date joined, Signup date,
      Membership start date, Start date, Fecha de alta`),
    lastVisit:
      headers(`Last visit, Last Att. Date, Last attendance, Last visit date, Associated last checkin, Last check-in,
      Last check-in date, Last attendance date, Last attended, Last visit at, Last visited, Date of last visit, Last seen,
      Última visita`),
  },
  visits: {
    studio: STUDIO,
    ...PERSON,
    date: headers(`Visit date, Attendance date, Start datetime, Class start date, Event starts at, Date, Class date,
      Check-in date, Checked in at, Visited at, Session date, Starts at, Start date, Date time, Check-in time, Start time,
      Fecha de visita, Fecha`),
    status: headers(
      'Status, Visit status, Attendance status, Booking status, Reservation status, Attendance, Estado',
    ),
    attended: headers('Attended, Signed in, Checked in, Asistió'),
    noShow: headers('No-show, Is no-show, Missed'),
    lateCancel: headers('Late cancel, Late cancelled, Late canceled, Is late cancel, Late cancellation'),
    cancelled: headers('Cancelled, Canceled, Is cancelled, Is canceled'),
  },
  sales: {
    studio: STUDIO,
    date: headers(`Sale date, Payment date, Date, Sale datetime, Transaction date, Purchase date, Order date, Invoice date,
      Paid at, Paid on, Sold at, Date time, Created at, Created, Fecha de venta, Fecha de pago, Fecha`),
    saleId:
      headers(`Sale ID, Payment ID, Transaction ID, Order ID, Invoice ID, Invoice number, Receipt number, Order number,
      ID de venta, ID`),
    amount:
      headers(`Total paid w/ payment method, Sale value, Payment amount, Amount, Item total, Amount paid, Total paid,
      Sale amount, Sale total, Total amount, Total, Gross, Importe, Monto`),
    refunded: headers(
      'Refunded, Amount refunded, Refunded amount, Refund amount, Refund, Is refunded, Reembolsado',
    ),
    status: headers('Payment status, Transaction status, Sale status, Status, Estado del pago, Estado'),
  },
};
