import { findCurrencyMarker } from './currencies';
import type { ColumnRole } from './types';

/** `totalQuantity` is already multiplied by the quantities of the row's ancestors. */
export type HeaderKind = Exclude<ColumnRole, 'attribute' | 'skip'> | 'totalQuantity';

// Normalized English, German, French and Spanish names. Within a kind, earlier names are preferred.
// prettier-ignore
const HEADER_NAMES: Record<HeaderKind, string[]> = {
  title: [
    'title', 'titel', 'titre', 'titulo', 'component name', 'part name', 'item name', 'product name',
    'task name', 'name', 'nom', 'nombre', 'content', 'item', 'items', 'part', 'parts', 'product',
    'component', 'task', 'ingredient', 'artikelname', 'artikelbezeichnung', 'bezeichnung',
    'benennung', 'artikel', 'bauteil', 'teil', 'produkt', 'komponente', 'aufgabe', 'zutat',
    'designation', 'libelle', 'article', 'produit', 'composant', 'piece', 'tache', 'designacion',
    'denominacion', 'articulo', 'producto', 'componente', 'pieza', 'concepto', 'tarea', 'value',
    'wert', 'valeur', 'valor', 'description', 'beschreibung', 'descripcion', 'material',
    'part number',
  ],
  quantity: [
    'quantity', 'qty', 'qnty', 'quantity per pcb', 'qty required', 'quantity required', 'count',
    'pcs', 'pieces', 'menge', 'anzahl', 'stuckzahl', 'stuck', 'stk', 'anz', 'quantite', 'qte',
    'nombre', 'cantidad', 'cant', 'unidades', 'uds', 'units', 'amount',
  ],
  totalQuantity: [
    'total quantity', 'total qty', 'gesamtmenge', 'quantite totale', 'cantidad total',
  ],
  unit: [
    'unit', 'units', 'uom', 'unit of measure', 'einheit', 'mengeneinheit', 'unite', 'unidad',
    'unidad de medida',
  ],
  price: [
    'price', 'unit price', 'price each', 'price per unit', 'price unit', 'price per item',
    'unit cost', 'cost each', 'cost per unit', 'cost unit', 'each', 'pricing min', 'einzelpreis',
    'stuckpreis', 'preis pro stuck', 'preis stuck', 'preis', 'prix unitaire', 'prix unitaire ht',
    'prix unitaire ttc', 'pu', 'prix', 'precio unitario', 'precio por unidad', 'precio', 'cost',
    'kosten', 'cout', 'coste', 'costo',
  ],
  total: [
    'total', 'total price', 'total cost', 'line total', 'subtotal', 'extended price', 'ext price',
    'extended cost', 'sum', 'pricing min total', 'pricing max total', 'gesamt', 'gesamtpreis',
    'summe', 'betrag', 'prix total', 'montant', 'precio total', 'importe', 'amount',
  ],
  packSize: [
    'price per', 'pack size', 'preiseinheit', 'packungsgroße', 'vpe', 'conditionnement',
    'unidades por paquete',
  ],
  currency: ['currency', 'wahrung', 'devise', 'moneda', 'divisa'],
  notes: [
    'notes', 'note', 'comment', 'comments', 'remark', 'remarks', 'description',
    'component description', 'notiz', 'notizen', 'bemerkung', 'bemerkungen', 'anmerkung',
    'kommentar', 'beschreibung', 'remarque', 'remarques', 'commentaire', 'commentaires', 'nota',
    'notas', 'comentario', 'comentarios', 'observaciones', 'descripcion',
  ],
  checked: [
    'done', 'checked', 'complete', 'completed', 'bought', 'purchased', 'packed', 'erledigt',
    'gekauft', 'fait', 'termine', 'achete', 'hecho', 'completado', 'comprado',
  ],
  level: [
    'level', 'bom level', 'lvl', 'indent', 'depth', 'outline level', 'ebene', 'stufe', 'niveau',
    'nivel',
  ],
  itemNumber: [
    'item no', 'item number', 'item #', 'outline number', 'wbs', '#', 'no', 'number', 'pos',
    'position', 'pos nr', 'nr', 'n°', 'numero', 'repere', 'posicion', 'item', 'level', 'bom level',
    'ebene', 'stufe', 'niveau', 'nivel', 'id',
  ],
  rowType: ['type'],
};

const HEADER_KINDS = Object.keys(HEADER_NAMES) as HeaderKind[];
const MAX_HEADER_LENGTH = 60;
const BRACKETED_PATTERN = /\([^()]*\)|\[[^[\]]*\]/g;

/** Ignores case, accents, punctuation, a currency and text in brackets. */
export function normalizeHeader(header: string): string {
  const words = header
    .slice(0, MAX_HEADER_LENGTH)
    .replace(BRACKETED_PATTERN, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2')
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .split(/[\s._:*/-]+/);
  return words
    .filter((word) => word !== '' && word !== 'in' && !findCurrencyMarker(word))
    .join(' ')
    .toLowerCase();
}

/** Returns the preference of `normalizedHeader` for `kind`, 0 being the highest, or -1. */
export function getHeaderRank(kind: HeaderKind, normalizedHeader: string): number {
  return HEADER_NAMES[kind].indexOf(normalizedHeader);
}

export function countRecognizedHeaders(cells: readonly (string | undefined)[]): number {
  const headers = new Set(cells.map((cell) => normalizeHeader(cell ?? '')));
  return [...headers].filter((header) =>
    HEADER_KINDS.some((kind) => HEADER_NAMES[kind].includes(header)),
  ).length;
}

const DECIMAL_COMMA_HEADER_PATTERN =
  /^(menge|anzahl|stuck|bezeichnung|.*preis|quantite|qte|prix|cantidad|precio)/;

/** Whether `header` is in a language that writes decimal commas. */
export function isDecimalCommaHeader(header: string): boolean {
  return DECIMAL_COMMA_HEADER_PATTERN.test(normalizeHeader(header));
}
