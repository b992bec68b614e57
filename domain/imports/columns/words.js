// What columns are called in English, French, German and Spanish, as gists, the likeliest first.
// `field.part` names a piece of a joined field. A word with a ? has other meanings too, so its cells decide.
export const HEADER_WORDS = {
  reference: `dono orderno order orderref orderreference orderid ordername reference referenceno ref refno jobno jobid
    job taskid externalid customerreference customerref deliverynoteno docket docketno consignment consignmentno
    nocommande commande refcommande referencecommande referencevisite bonlivraison nobl
    auftragsno auftragno auftrag bestellno bestellung referenz referenzno lieferschein lieferscheinno belegno
    nopedido pedido referencia albaran noalbaran invoiceno invoice pono trackingno trackingid id no?`,
  title:
    'title? subject task taskname summary titre? intitule objet titel? betreff aufgabe titulo? asunto tarea',

  customerName: `customer customername name client recipient receiver consignee deliverto collectfrom shipto alias
    nom destinataire nomprenom kunde empfanger nombre cliente destinatario nombreapellidos`,
  'customerName.first': 'firstname first givenname forename prenom vorname',
  'customerName.last': 'lastname last surname familyname nomfamille nachname familienname apellido apellidos',
  'customerName.other': `company companyname business businessname contact contactname contactperson attention
    societe entreprise raisonsociale firma firmenname ansprechpartner kontakt empresa razonsocial contacto`,
  customerPhone: `phone phoneno telephone telephoneno tel telno mobile mobileno mobilephone cell cellphone contactno
    notelephone notel portable telportable telefon telefonno handy handyno mobil mobilno natel rufno
    telefono notelefono tlf tfno movil celular`,

  address: `address addressline addr street streetaddress streetname road adresse rue voie strasse str anschrift
    strasseno strassehausno direccion calle domicilio destination? location? place? lieu? ziel? destino?`,
  'address.number': 'houseno streetno addressno buildingno norue hausno',
  'address.detail': `apartment apt suite flat floor building detail unit? complement complementadresse batiment etage
    adresszusatz zusatz stockwerk piso puerta`,
  'address.postcode':
    'postcode postalcode zip zipcode postal eircode codepostal cp npa plz postleitzahl codigopostal',
  'address.city': `city town suburb locality village ville commune localite ort stadt wohnort gemeinde plzort
    ciudad localidad poblacion municipio`,
  'address.state': 'state? statecode province provincecode county canton bundesland kanton provincia',
  'address.country': 'country countrycode pays land pais',

  lat: 'lat latitude addresslat breitengrad latitud breite?',
  lng: 'lng lon long longitude addresslng langengrad longitud? lange?',
  coordinates: `coordinates coords latlng latlon latlong latitudelongitude gps gpscoordinates geolocation
    coordonnees coordonneesgps koordinaten coordenadas position?`,

  date: `date duedate dispatchdate datum fecha day? due? jour? tag? termin? dia?`,
  'windowStart.day': 'startdate datedebut startdatum fechainicio',
  'windowEnd.day': 'enddate datefin enddatum fechafin',
  windowStart: `windowstart windowfrom timewindowstart timewindowfrom twstart starttime timefrom fromtime earliest
    earliesttime completeafter notbefore after from? start? open? opens?
    horairedebut heuredebut debutcreneau creneaudebut debut apres ouverture de?
    zeitfenstervon zeitfensterbeginn zeitvon uhrzeitvon startzeit fruhestens beginn von? ab?
    horainicio horadesde inicioventana inicio apertura desde?`,
  windowEnd: `windowend windowto timewindowend timewindowto twend endtime timeto totime latest latesttime
    completebefore notafter deadline before until to? end? close? closes? by?
    horairefin heurefin fincreneau creneaufin fin avant fermeture jusqua a?
    zeitfensterbis zeitfensterende zeitbis uhrzeitbis endzeit spatestens ende bis?
    horafin horahasta finventana cierre hasta?`,
  window: `window timewindow timeslot slot time? hours? when? creneau creneauhoraire plagehoraire horaire horaires heure?
    zeitfenster fenster uhrzeit zeit? franja franjahoraria ventana ventanahoraria horario hora?`,

  instructions: `instructions instruction specialinstructions notes note comments comment remarks remark taskdetails
    details drivernotes ordernotes ordernote addressnotes addressdescription accesscode
    commentaire commentaires remarque remarques consignes observations digicode
    bemerkung bemerkungen hinweis hinweise notiz notizen anmerkung anmerkungen kommentar anweisung anweisungen
    instrucciones notas nota observaciones comentario comentarios indicaciones`,
  priority: 'priority prio urgency urgent priorite prioritat dringlichkeit prioridad',
  serviceMinutes: `serviceminutes servicetime serviceduration duration visitduration stoptime stopduration dwelltime
    timeatdoor minutesatdoor doortime timeonsite timeatstop minutes service? duree dureevisite tempsservice
    tempssurplace dauer servicezeit standzeit stoppzeit aufenthalt minuten duracion tiemposervicio minutos`,
  load: `load weight totalweight kg demand poids charge? gewicht ladung peso carga volume volumen pallets palettes
    paletten palets`,
  requiresSignature: 'requiressignature signaturerequired requiresignature signature? unterschrift?',
  driver: `driver drivername driveremail driverid assignto assignedto assignee worker courier chauffeur livreur
    conducteur fahrer conductor repartidor chofer vehicle van vehicule fahrzeug vehiculo
    route round tournee tour ruta`,

  sku: `sku itemsku lineitemsku productsku productitemsku variantsku itemcode productcode stockcode partno articleno
    itemno codearticle refarticle referencearticle codeproduit refproduit referenceproduit artikelno artno
    codigoarticulo codigoproducto`,
  description: `itemname lineitemname productname productitemname itemdescription productdescription description item
    product goods designation produit article artikel artikelbezeichnung bezeichnung produkt beschreibung
    producto articulo descripcion`,
  quantity: `quantity qty expectedqty itemquantity itemqty lineitemquantity productquantity productitemquantity
    quantite qte menge anzahl stuck stk cantidad cant unidades units pieces pcs parcels packages boxes cartons
    colis nbcolis pakete bultos`,
  barcode: 'barcode ean gtin upc codebarres codebarre strichcode codigobarras',
  items: 'items lineitems lineitem products produits articles produkte productos articulos',

  attributes: 'noteattributes',
  status: `status orderstatus financialstatus fulfillmentstatus shippingmethod shippingmethodtitle type
    detrackjobtype statut etat typ estado tipo`,
  'status.stop': 'stoptype typearret',
  'status.pickup': 'pickup?',
  leaveOut: 'cancelledat canceledat cancelled canceled skip isdepot depot?',
};

/** Headers that would be taken for a field, and are none. */
export const NOT_FIELDS = 'shippingitems';

export const JOINERS = 'of the and de du d la le l des et del el y und';
export const SHIPPING = `shipping ship shipto delivery deliver dropoff destination collection livraison expedition
  liefer lieferung versand zustell entrega envio`;
export const BILLING = 'billing bill billto invoice facturation rechnungs rechnung facturacion';
export const FILLERS = `to task job stop full complete requested preferred planned scheduled meta prevue souhaitee
  complet completo completa`;
export const PARTIES = `customer client recipient receiver consignee contact destinataire kunde kunden empfanger
  cliente destinatario contacto`;
