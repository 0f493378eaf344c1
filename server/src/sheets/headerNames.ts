/**
 * Column headers as Canvas, Moodle, Blackboard and people write them, in order of preference.
 * Case, accents, spaces and punctuation are ignored when they are compared.
 */
export const HEADER_NAMES = {
  email: `
    university email, campus email, student email, student email address, email, email address,
    emails, email addresses, email id, mail, e-mail-adresse, mailadresse, adresse e-mail,
    adresse mail, adresse de courriel, adresse électronique, courriel, correo, correo electrónico,
    dirección de correo, indirizzo email, posta elettronica, endereço de email, e-mailadres,
    e-post, e-postadress, e-postadresse, sähköposti, sähköpostiosoite, adres e-mail,
    e-mailová adresa, e-posta, електронна пошта, електронна адреса, пошта`,
  login: `
    sis login id, login id, login, username, netid, anmeldename, benutzername, kennung,
    nom d'utilisateur, identifiant, nombre de usuario, usuario, nome utente, nome de utilizador,
    gebruikersnaam, användarnamn, brugernavn, brukernavn, käyttäjätunnus, nazwa użytkownika,
    логін, ім’я користувача`,
  // Canvas's "Student ID" is its internal one, so the SIS columns come first.
  studentId: `
    sis user id, student sis id, sis id, student id, student id number, student number, student no,
    student nr, student #, id number, matriculation number, matric no, registration number,
    roll number, roll no, matrikelnummer, matrikelnr, matr-nr, id-nummer, numéro d'étudiant,
    numéro étudiant, n° étudiant, numéro d'identification, número de id, matrícula, matricola,
    codice identificativo, número de identificação, número de aluno, studentnummer, studienummer,
    opiskelijanumero, tunnistenumero, numer albumu, nr albumu, numer indeksu, numer id,
    número de matrícula, öğrenci no, студентський номер`,
  ambiguousId: 'id',
  fullName: `
    full name, student name, student, sortable name, display name, vollständiger name, nom complet,
    étudiant, nombre completo, estudiante, alumno, nome completo, studente, volledige naam,
    nombre y apellidos, nombres y apellidos, apellidos y nombre, apellidos y nombres,
    imię i nazwisko, jméno a příjmení, adı soyadı, повне ім’я, прізвище та ім’я, піб, студент`,
  firstName: `
    first name, first names, first, given name, given names, forename, forenames, vorname, prénom,
    nome próprio, voornaam, förnamn, fornavn, etunimi, imię, křestní jméno, nombres, adı`,
  lastName: `
    last name, last, surname, family name, nachname, familienname, nom de famille, apellido,
    apellidos, cognome, sobrenome, apelido, achternaam, efternamn, efternavn, etternavn, sukunimi,
    nazwisko, příjmení, soyadı, прізвище`,
  // The full name on its own, but the other part beside "Vorname" or "Apellidos".
  ambiguousName: 'name, nom, nombre, nome, naam, namn, navn, nimi, jméno, ім’я',
};

export type HeaderKind = keyof typeof HEADER_NAMES;
