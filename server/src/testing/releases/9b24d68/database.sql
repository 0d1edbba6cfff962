-- A pg_dump of a database that commit 9b24d68 made through its API.
-- Everyone in it is fictional. Never change it: it stands for the databases that are in use.
CREATE SCHEMA drizzle;
CREATE FUNCTION public.refuse_log_change() RETURNS trigger
    LANGUAGE plpgsql
    AS $$
BEGIN
	RAISE EXCEPTION 'operator_log can only be added to';
END $$;
CREATE TABLE drizzle.__drizzle_migrations (
    id integer NOT NULL,
    hash text NOT NULL,
    created_at bigint
);
CREATE SEQUENCE drizzle.__drizzle_migrations_id_seq
    AS integer
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE drizzle.__drizzle_migrations_id_seq OWNED BY drizzle.__drizzle_migrations.id;
CREATE TABLE public.backfills (
    name text NOT NULL,
    version text NOT NULL,
    last_key text,
    rows_done integer NOT NULL,
    finished boolean NOT NULL
);
CREATE TABLE public.blocks (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    company_name text DEFAULT ''::text NOT NULL
);
CREATE SEQUENCE public.blocks_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.blocks_ordinal_seq OWNED BY public.blocks.ordinal;
CREATE TABLE public.bookings (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    event_id uuid NOT NULL,
    seeker_id uuid,
    ticket_code text NOT NULL,
    status text NOT NULL,
    reminded boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT bookings_status CHECK ((status = ANY (ARRAY['booked'::text, 'cancelled'::text, 'attended'::text])))
);
CREATE SEQUENCE public.bookings_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.bookings_ordinal_seq OWNED BY public.bookings.ordinal;
CREATE TABLE public.candidates (
    scout_id uuid NOT NULL,
    stage text DEFAULT 'talking'::text NOT NULL,
    owner_id uuid,
    interviewed boolean DEFAULT false NOT NULL,
    CONSTRAINT candidates_stage CHECK ((stage = ANY (ARRAY['talking'::text, 'interviewing'::text, 'offer'::text, 'hired'::text, 'notHired'::text])))
);
CREATE TABLE public.card_views (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    day date NOT NULL,
    viewed_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.checked_names (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    name text NOT NULL,
    name_key text NOT NULL,
    head text NOT NULL,
    runs text[] NOT NULL
);
CREATE TABLE public.companies (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    name text NOT NULL,
    name_key text NOT NULL,
    industry text NOT NULL,
    area text NOT NULL,
    description text DEFAULT ''::text NOT NULL,
    culture text DEFAULT ''::text NOT NULL,
    website text DEFAULT ''::text NOT NULL,
    work_email text DEFAULT ''::text NOT NULL,
    logo_id uuid,
    verified boolean DEFAULT false NOT NULL,
    listed boolean DEFAULT true NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    suspended_at timestamp(3) with time zone
);
CREATE SEQUENCE public.companies_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.companies_ordinal_seq OWNED BY public.companies.ordinal;
CREATE TABLE public.database_purpose (
    only_row boolean DEFAULT true NOT NULL,
    purpose text NOT NULL,
    CONSTRAINT database_purpose_only_row CHECK (only_row)
);
CREATE TABLE public.disclosures (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    revealed_at timestamp(3) with time zone NOT NULL,
    revoked_at timestamp(3) with time zone,
    revoke_reason text,
    exported_at timestamp(3) with time zone
);
CREATE SEQUENCE public.disclosures_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.disclosures_ordinal_seq OWNED BY public.disclosures.ordinal;
CREATE TABLE public.events (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    kind text NOT NULL,
    mode text NOT NULL,
    title text NOT NULL,
    description text NOT NULL,
    starts_at timestamp(3) with time zone NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL,
    time_zone text NOT NULL,
    place text,
    online_url text,
    capacity integer NOT NULL,
    booked_count integer DEFAULT 0 NOT NULL,
    status text DEFAULT 'draft'::text NOT NULL,
    was_published boolean DEFAULT false NOT NULL,
    revision integer DEFAULT 0 NOT NULL,
    CONSTRAINT events_seats CHECK (((booked_count >= 0) AND (booked_count <= capacity))),
    CONSTRAINT events_status CHECK ((status = ANY (ARRAY['draft'::text, 'published'::text, 'cancelled'::text, 'ended'::text]))),
    CONSTRAINT events_times CHECK ((ends_at > starts_at))
);
CREATE TABLE public.favorite_answers (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    answer text,
    answered_at timestamp(3) with time zone NOT NULL,
    notified_at timestamp(3) with time zone,
    CONSTRAINT favorite_answers_answer CHECK ((answer = ANY (ARRAY['interested'::text, 'dismissed'::text])))
);
CREATE SEQUENCE public.favorite_answers_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.favorite_answers_ordinal_seq OWNED BY public.favorite_answers.ordinal;
CREATE TABLE public.favorites (
    company_id uuid NOT NULL,
    seeker_id uuid NOT NULL,
    recruiter_id uuid,
    ordinal bigint NOT NULL,
    seen boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.favorites_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.favorites_ordinal_seq OWNED BY public.favorites.ordinal;
CREATE TABLE public.former_company_names (
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    name text NOT NULL,
    renamed_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.former_company_names_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.former_company_names_ordinal_seq OWNED BY public.former_company_names.ordinal;
CREATE TABLE public.frozen_cards (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    photo_id uuid,
    photo_after_accept boolean DEFAULT false NOT NULL,
    grad_year integer,
    school_or_employer text DEFAULT ''::text NOT NULL,
    job_types text[] DEFAULT '{}'::text[] NOT NULL,
    areas text[] DEFAULT '{}'::text[] NOT NULL,
    skills text[] DEFAULT '{}'::text[] NOT NULL,
    intro text DEFAULT ''::text NOT NULL
);
CREATE TABLE public.hiding_texts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    seeker_id uuid NOT NULL,
    because text NOT NULL,
    text text NOT NULL,
    head text NOT NULL,
    runs text[] NOT NULL
);
CREATE SEQUENCE public.hiding_texts_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.hiding_texts_ordinal_seq OWNED BY public.hiding_texts.ordinal;
CREATE TABLE public.hidings (
    seeker_id uuid NOT NULL,
    name_key text NOT NULL,
    because text NOT NULL
);
CREATE TABLE public.identities (
    user_id uuid NOT NULL,
    full_name text DEFAULT ''::text NOT NULL,
    email text DEFAULT ''::text NOT NULL,
    phone text,
    former jsonb DEFAULT '[]'::jsonb NOT NULL
);
CREATE TABLE public.images (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    bytes bytea NOT NULL,
    small bytea
);
CREATE TABLE public.inbox_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    title text DEFAULT ''::text NOT NULL,
    url text,
    target text,
    target_id uuid,
    subject text,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    pushed_at timestamp(3) with time zone NOT NULL,
    push_due boolean DEFAULT true NOT NULL,
    type text,
    notice_values jsonb DEFAULT '{}'::jsonb NOT NULL
);
CREATE SEQUENCE public.inbox_messages_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.inbox_messages_ordinal_seq OWNED BY public.inbox_messages.ordinal;
CREATE TABLE public.interviews (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    scout_id uuid NOT NULL,
    company_id uuid NOT NULL,
    seeker_id uuid NOT NULL,
    status text DEFAULT 'proposed'::text NOT NULL,
    slots jsonb NOT NULL,
    starts_at timestamp(3) with time zone,
    current_until timestamp(3) with time zone NOT NULL,
    minutes integer NOT NULL,
    place text,
    online_url text,
    cancelled_by text,
    remind_at timestamp(3) with time zone,
    created_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT interviews_start CHECK (((status <> 'confirmed'::text) OR (starts_at IS NOT NULL))),
    CONSTRAINT interviews_status CHECK ((status = ANY (ARRAY['proposed'::text, 'confirmed'::text, 'cancelled'::text])))
);
CREATE SEQUENCE public.interviews_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.interviews_ordinal_seq OWNED BY public.interviews.ordinal;
CREATE TABLE public.invites (
    code_hash text NOT NULL,
    company_id uuid NOT NULL,
    created_by uuid NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    conversation_id uuid NOT NULL,
    seq integer NOT NULL,
    client_id text,
    sender text NOT NULL,
    text text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    author_id uuid,
    signature_id uuid,
    CONSTRAINT messages_sender CHECK ((sender = ANY (ARRAY['seeker'::text, 'company'::text])))
);
CREATE TABLE public.operator_log (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    operator_id uuid NOT NULL,
    action text NOT NULL,
    label text,
    company_id uuid,
    seeker_id uuid,
    item_id uuid,
    reason text,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.operator_log_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.operator_log_ordinal_seq OWNED BY public.operator_log.ordinal;
CREATE TABLE public.passes (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.passes_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.passes_ordinal_seq OWNED BY public.passes.ordinal;
CREATE TABLE public.positions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    company_id uuid NOT NULL,
    title text NOT NULL,
    terms jsonb,
    message text DEFAULT ''::text NOT NULL,
    listed boolean DEFAULT false NOT NULL
);
CREATE SEQUENCE public.positions_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.positions_ordinal_seq OWNED BY public.positions.ordinal;
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    public_code text NOT NULL,
    photo_id uuid,
    grad_year integer,
    school_or_employer text DEFAULT ''::text NOT NULL,
    job_types text[] DEFAULT '{}'::text[] NOT NULL,
    areas text[] DEFAULT '{}'::text[] NOT NULL,
    skills text[] DEFAULT '{}'::text[] NOT NULL,
    intro text DEFAULT ''::text NOT NULL,
    visible boolean DEFAULT false NOT NULL,
    deletion_requested boolean DEFAULT false NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    suspended boolean DEFAULT false NOT NULL,
    photo_after_accept boolean DEFAULT false NOT NULL,
    hide_from_employer boolean DEFAULT true NOT NULL,
    workplace_answered boolean DEFAULT false NOT NULL,
    CONSTRAINT profiles_hidden_on_deletion CHECK ((NOT (visible AND deletion_requested)))
);
CREATE TABLE public.provider_grants (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid,
    provider text NOT NULL,
    sealed_token text NOT NULL,
    retry_at timestamp(3) with time zone
);
CREATE TABLE public.push_tokens (
    session_id uuid NOT NULL,
    user_id uuid NOT NULL,
    token text NOT NULL,
    platform text NOT NULL
);
CREATE TABLE public.qr_codes (
    code text NOT NULL,
    ordinal bigint NOT NULL,
    source text NOT NULL,
    url text NOT NULL,
    active boolean DEFAULT true NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.qr_codes_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.qr_codes_ordinal_seq OWNED BY public.qr_codes.ordinal;
CREATE TABLE public.rate_windows (
    key text NOT NULL,
    used integer NOT NULL,
    ends_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.reports (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    reporter_id uuid,
    target text NOT NULL,
    company_id uuid,
    seeker_id uuid,
    message_id uuid,
    reason text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone,
    scout_id uuid,
    event_id uuid,
    content text DEFAULT ''::text NOT NULL,
    details text DEFAULT ''::text NOT NULL,
    outcome text
);
CREATE SEQUENCE public.reports_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.reports_ordinal_seq OWNED BY public.reports.ordinal;
CREATE TABLE public.saved_searches (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    name text NOT NULL,
    query jsonb NOT NULL,
    seen_verified bigint NOT NULL,
    seen_unverified bigint NOT NULL
);
CREATE SEQUENCE public.saved_searches_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.saved_searches_ordinal_seq OWNED BY public.saved_searches.ordinal;
CREATE TABLE public.scouts (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    company_id uuid NOT NULL,
    seeker_id uuid,
    recruiter_id uuid,
    "position" text NOT NULL,
    message text NOT NULL,
    status text DEFAULT 'sent'::text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    responded_at timestamp(3) with time zone,
    expiry_warned boolean DEFAULT false NOT NULL,
    conversation_id uuid DEFAULT gen_random_uuid() NOT NULL,
    closed_at timestamp(3) with time zone,
    last_seq integer DEFAULT 0 NOT NULL,
    seeker_read_seq integer DEFAULT 0 NOT NULL,
    company_read_seq integer DEFAULT 0 NOT NULL,
    seeker_unread integer DEFAULT 0 NOT NULL,
    company_unread integer DEFAULT 0 NOT NULL,
    seeker_notified boolean DEFAULT false NOT NULL,
    company_notified boolean DEFAULT false NOT NULL,
    signature_id uuid,
    terms jsonb,
    decline_reason text,
    withdrawn_at timestamp(3) with time zone,
    opened boolean DEFAULT false NOT NULL,
    ending text,
    closed_by text,
    unanswered integer DEFAULT 0 NOT NULL,
    unanswered_from text,
    unanswered_since timestamp(3) with time zone,
    CONSTRAINT scouts_read_seq CHECK ((GREATEST(seeker_read_seq, company_read_seq) <= last_seq)),
    CONSTRAINT scouts_status CHECK ((status = ANY (ARRAY['sent'::text, 'read'::text, 'accepted'::text, 'declined'::text, 'expired'::text, 'withdrawn'::text])))
);
CREATE SEQUENCE public.scouts_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.scouts_ordinal_seq OWNED BY public.scouts.ordinal;
CREATE TABLE public.search_entries (
    seeker_id uuid NOT NULL,
    verified boolean NOT NULL,
    era integer NOT NULL,
    ordinal bigint NOT NULL,
    lifted_at timestamp(3) with time zone,
    card_digest text,
    rank_tokens tsvector NOT NULL,
    tokens tsvector NOT NULL
);
ALTER TABLE ONLY public.search_entries ALTER COLUMN tokens SET STORAGE EXTERNAL;
CREATE SEQUENCE public.search_ordinals_unverified
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE SEQUENCE public.search_ordinals_verified
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
CREATE TABLE public.search_skills (
    seeker_id uuid NOT NULL,
    key text NOT NULL,
    label text NOT NULL
);
CREATE TABLE public.seeker_notes (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    company_id uuid NOT NULL,
    seeker_id uuid NOT NULL,
    author_id uuid,
    text text NOT NULL,
    during_reveal boolean NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    edited_at timestamp(3) with time zone
);
CREATE SEQUENCE public.seeker_notes_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.seeker_notes_ordinal_seq OWNED BY public.seeker_notes.ordinal;
CREATE TABLE public.sessions (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    token_hash text NOT NULL,
    user_id uuid NOT NULL,
    last_used_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_attempts (
    state text NOT NULL,
    provider text NOT NULL,
    nonce text NOT NULL,
    provider_verifier text NOT NULL,
    app_challenge text NOT NULL,
    app_state text NOT NULL,
    redirect_uri text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL
);
CREATE TABLE public.sign_in_codes (
    code_hash text NOT NULL,
    auth_id text NOT NULL,
    app_challenge text NOT NULL,
    expires_at timestamp(3) with time zone NOT NULL,
    sealed_token text,
    client_id text,
    token_hash text
);
CREATE TABLE public.signatures (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    user_id uuid NOT NULL,
    name text NOT NULL,
    title text NOT NULL,
    in_use boolean DEFAULT true NOT NULL
);
CREATE TABLE public.socket_io_attachments (
    id bigint NOT NULL,
    created_at timestamp with time zone DEFAULT now(),
    payload bytea
);
CREATE SEQUENCE public.socket_io_attachments_id_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.socket_io_attachments_id_seq OWNED BY public.socket_io_attachments.id;
CREATE TABLE public.users (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    auth_id text NOT NULL,
    role text,
    company_id uuid,
    recruiter_name text DEFAULT ''::text NOT NULL,
    joined_company_at timestamp(3) with time zone,
    qr_code text,
    notifications jsonb DEFAULT '{"events": true, "scouts": true, "messages": true, "favorites": true}'::jsonb NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    deletion_requested_at timestamp(3) with time zone,
    suspended_at timestamp(3) with time zone,
    CONSTRAINT users_company CHECK (((company_id IS NULL) OR (NOT (role IS DISTINCT FROM 'recruiter'::text)))),
    CONSTRAINT users_role CHECK ((role = ANY (ARRAY['seeker'::text, 'recruiter'::text, 'operator'::text])))
);
CREATE SEQUENCE public.users_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.users_ordinal_seq OWNED BY public.users.ordinal;
ALTER TABLE ONLY drizzle.__drizzle_migrations ALTER COLUMN id SET DEFAULT nextval('drizzle.__drizzle_migrations_id_seq'::regclass);
ALTER TABLE ONLY public.blocks ALTER COLUMN ordinal SET DEFAULT nextval('public.blocks_ordinal_seq'::regclass);
ALTER TABLE ONLY public.bookings ALTER COLUMN ordinal SET DEFAULT nextval('public.bookings_ordinal_seq'::regclass);
ALTER TABLE ONLY public.companies ALTER COLUMN ordinal SET DEFAULT nextval('public.companies_ordinal_seq'::regclass);
ALTER TABLE ONLY public.disclosures ALTER COLUMN ordinal SET DEFAULT nextval('public.disclosures_ordinal_seq'::regclass);
ALTER TABLE ONLY public.favorite_answers ALTER COLUMN ordinal SET DEFAULT nextval('public.favorite_answers_ordinal_seq'::regclass);
ALTER TABLE ONLY public.favorites ALTER COLUMN ordinal SET DEFAULT nextval('public.favorites_ordinal_seq'::regclass);
ALTER TABLE ONLY public.former_company_names ALTER COLUMN ordinal SET DEFAULT nextval('public.former_company_names_ordinal_seq'::regclass);
ALTER TABLE ONLY public.hiding_texts ALTER COLUMN ordinal SET DEFAULT nextval('public.hiding_texts_ordinal_seq'::regclass);
ALTER TABLE ONLY public.inbox_messages ALTER COLUMN ordinal SET DEFAULT nextval('public.inbox_messages_ordinal_seq'::regclass);
ALTER TABLE ONLY public.interviews ALTER COLUMN ordinal SET DEFAULT nextval('public.interviews_ordinal_seq'::regclass);
ALTER TABLE ONLY public.operator_log ALTER COLUMN ordinal SET DEFAULT nextval('public.operator_log_ordinal_seq'::regclass);
ALTER TABLE ONLY public.passes ALTER COLUMN ordinal SET DEFAULT nextval('public.passes_ordinal_seq'::regclass);
ALTER TABLE ONLY public.positions ALTER COLUMN ordinal SET DEFAULT nextval('public.positions_ordinal_seq'::regclass);
ALTER TABLE ONLY public.qr_codes ALTER COLUMN ordinal SET DEFAULT nextval('public.qr_codes_ordinal_seq'::regclass);
ALTER TABLE ONLY public.reports ALTER COLUMN ordinal SET DEFAULT nextval('public.reports_ordinal_seq'::regclass);
ALTER TABLE ONLY public.saved_searches ALTER COLUMN ordinal SET DEFAULT nextval('public.saved_searches_ordinal_seq'::regclass);
ALTER TABLE ONLY public.scouts ALTER COLUMN ordinal SET DEFAULT nextval('public.scouts_ordinal_seq'::regclass);
ALTER TABLE ONLY public.seeker_notes ALTER COLUMN ordinal SET DEFAULT nextval('public.seeker_notes_ordinal_seq'::regclass);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
ALTER TABLE ONLY public.users ALTER COLUMN ordinal SET DEFAULT nextval('public.users_ordinal_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES (1, '33a9b146a0c148a678024e4808ecb1b86bebb9d6e69da3437f3459ab35801836', 1799227702409);
INSERT INTO drizzle.__drizzle_migrations VALUES (2, '9aae69ed38ffbf1d918781107cf5933b31364500c9cab913cf795d48c1a83dbc', 1799230548400);
INSERT INTO drizzle.__drizzle_migrations VALUES (3, '7ec7700ad96bdcd1ce40a238e835a7a4d4d4d57cc4013e70a1ad7d2e7440cb2f', 1799231168422);
INSERT INTO drizzle.__drizzle_migrations VALUES (4, 'aee69745c84b0b6edc98d302ac332329dbcca31b116d2c41535083a563ac8269', 1799235075998);
INSERT INTO drizzle.__drizzle_migrations VALUES (5, '6e2a7365014693d5a97456160ea8e615f54d262dcf14e319a9531e3363743a65', 1799515920492);
INSERT INTO drizzle.__drizzle_migrations VALUES (6, '40a39484fc19306fb967cfa75d642e0b9dee6f4593ab5c0560012670722cee5c', 1799515921492);
INSERT INTO drizzle.__drizzle_migrations VALUES (7, '92847e3048bab4689c9009fc042526064bfa3b05ecf8bcb6585accab70eb10fa', 1799515922492);
INSERT INTO drizzle.__drizzle_migrations VALUES (8, '24e78c79ad4f2e2be8f2cb77738817a6e21707c64fca21b567d5ce06fcfce29f', 1799515923492);
INSERT INTO drizzle.__drizzle_migrations VALUES (9, '804a873102de83a52c5727e8d2d453160d2bb7dd8243dd181b5743469c1c1db6', 1799515924492);
INSERT INTO drizzle.__drizzle_migrations VALUES (10, '5d26d88551362bf1571507faf61b2dad3f55d59cf3cfae69a89ea5e2c0361c21', 1799515925492);
INSERT INTO drizzle.__drizzle_migrations VALUES (11, '4e796c8cf12f443173450004ebc6447dfc4a08ecb3d108cc321331e5e64f7019', 1799515926492);
INSERT INTO drizzle.__drizzle_migrations VALUES (12, 'd231b9cc3ea57039973f1942b1844528017b3d3a79ad1e962ef37ec8b6e6f17e', 1799515927492);
INSERT INTO public.backfills VALUES ('company name keys', '1', NULL, 0, true);
INSERT INTO public.backfills VALUES ('checked company names', '1', NULL, 0, true);
INSERT INTO public.backfills VALUES ('who is hidden from whom', '1', NULL, 0, true);
INSERT INTO public.backfills VALUES ('the search index', '1m--_dlFrS2AjpOh', NULL, 0, true);
INSERT INTO public.backfills VALUES ('threads of companies that have gone', '1', NULL, 0, true);
INSERT INTO public.blocks VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', '56004d6e-c560-4250-8ebe-eb25394a9e78', 1, '2027-01-10 21:15:22.912+00', 'Blocked Example');
INSERT INTO public.bookings VALUES ('992532c7-2cca-4eed-8300-aa804f58e9cc', 1, '171654eb-fcb6-4f23-aa78-a7ac4d7ff2c8', '3f106865-bac6-4f82-817d-bed628dc1455', 'PJTYY2', 'booked', false, '2027-01-10 21:15:23.299+00');
INSERT INTO public.candidates VALUES ('871f96de-a450-4c54-b6ec-537efc6b3983', 'talking', '2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', false);
INSERT INTO public.candidates VALUES ('189f4241-b620-4a00-a24f-c22476888d8f', 'talking', NULL, false);
INSERT INTO public.candidates VALUES ('5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', 'talking', '18a00078-8b32-4646-acc6-c36889102e4e', false);
INSERT INTO public.checked_names VALUES ('a1f4da58-625b-4067-8fec-a1478bbb7445', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 'O''Dwyer Freight', 'odwyerfreight', 'odwyerfreight', '{o,odwyer,odwyerfreight,dwyer,dwyerfreight,freight}');
INSERT INTO public.checked_names VALUES ('66627f17-65f1-4e57-80c3-64dd51cf1f52', 'c815f35b-a4ff-4f9c-bbe0-f3b3ee5dd9dc', 'Heronwick Software, Inc.', 'heronwicksoftware', 'heronwicksoftware', '{heronwick,heronwicksoftware,software}');
INSERT INTO public.checked_names VALUES ('1160ab55-8dca-4299-aed9-aae6bfe5ba58', '56004d6e-c560-4250-8ebe-eb25394a9e78', 'Blocked Example', 'blockedexample', 'blockedexample', '{blocked,blockedexample,example}');
INSERT INTO public.checked_names VALUES ('615e2cd1-32be-4085-9b65-f67d131863c8', 'dbd5a0fc-b03c-493c-888f-8390443bd279', 'Gone Example', 'goneexample', 'goneexample', '{gone,goneexample,example}');
INSERT INTO public.companies VALUES ('416ed463-5a7a-4bf6-bee6-6978c81742aa', 1, 'O''Dwyer Freight', 'odwyerfreight', 'software', 'tokyo', '', '', '', '', 'a89c9b56-a399-41e2-88db-c51ca4d2cb0b', true, true, '2027-01-09 21:15:22.086+00', NULL);
INSERT INTO public.companies VALUES ('c815f35b-a4ff-4f9c-bbe0-f3b3ee5dd9dc', 2, 'Heronwick Software, Inc.', 'heronwicksoftware', 'software', 'tokyo', '', '', '', '', NULL, true, true, '2027-01-09 21:15:22.283+00', NULL);
INSERT INTO public.companies VALUES ('56004d6e-c560-4250-8ebe-eb25394a9e78', 3, 'Blocked Example', 'blockedexample', 'software', 'tokyo', '', '', '', '', NULL, true, true, '2027-01-09 21:15:22.495+00', NULL);
INSERT INTO public.companies VALUES ('dbd5a0fc-b03c-493c-888f-8390443bd279', 4, 'Gone Example', 'goneexample', 'software', 'tokyo', '', '', '', '', NULL, true, false, '2027-01-09 21:15:22.611+00', NULL);
INSERT INTO public.database_purpose VALUES (true, 'demo');
INSERT INTO public.disclosures VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', '56004d6e-c560-4250-8ebe-eb25394a9e78', 1, '2027-01-10 21:15:22.869+00', '2027-01-10 21:15:22.919+00', 'block', NULL);
INSERT INTO public.disclosures VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 'dbd5a0fc-b03c-493c-888f-8390443bd279', 2, '2027-01-10 21:15:22.964+00', NULL, NULL, NULL);
INSERT INTO public.disclosures VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 3, '2027-01-10 21:15:23.116+00', NULL, NULL, NULL);
INSERT INTO public.events VALUES ('171654eb-fcb6-4f23-aa78-a7ac4d7ff2c8', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 'event', 'inPerson', 'Open day', '', '2027-02-09 21:15:23.249+00', '2027-02-09 23:39:23.249+00', 'UTC', 'A hall', NULL, 5, 1, 'published', true, 1);
INSERT INTO public.favorites VALUES ('416ed463-5a7a-4bf6-bee6-6978c81742aa', '3f106865-bac6-4f82-817d-bed628dc1455', '18a00078-8b32-4646-acc6-c36889102e4e', 1, false, '2027-01-10 21:15:23.059+00');
INSERT INTO public.hiding_texts VALUES ('06b12e12-42e2-404d-aa07-37700f590ebe', 1, '3f106865-bac6-4f82-817d-bed628dc1455', 'employer', 'Example University', 'exampleuniversity', '{example,exampleuniversity,university}');
INSERT INTO public.hiding_texts VALUES ('9369df9e-193c-4eb8-8ae5-0e805663faf3', 2, '4f71d4ff-8fe4-43d7-9678-54408ce34295', 'employer', 'Engineer at Heronwick Software', 'engineeratheronwic', '{engineer,engineerat,engineeratheronwic,at,atheronwick,atheronwicksoftwar,heronwick,heronwicksoftware,software}');
INSERT INTO public.hiding_texts VALUES ('957fff2d-a6f6-4f83-9dec-18e00a09d6fd', 3, '3f106865-bac6-4f82-817d-bed628dc1455', 'name', 'Larkfield Labs', 'larkfieldlabs', '{larkfield,larkfieldlabs,labs}');
INSERT INTO public.hiding_texts VALUES ('464521e8-ed71-4060-9f50-dd2ee51869a1', 4, '71775f08-77c1-4c8d-a656-8f270023e740', 'employer', 'Example University', 'exampleuniversity', '{example,exampleuniversity,university}');
INSERT INTO public.hiding_texts VALUES ('affefd01-813a-473b-988c-f36455c3bdcb', 5, 'ee086681-4152-4608-b49d-da5e11919ea0', 'employer', 'Example University', 'exampleuniversity', '{example,exampleuniversity,university}');
INSERT INTO public.hiding_texts VALUES ('82207c3b-0a64-45c9-80a9-5d271838f9f8', 6, 'c1c03cc3-a416-44ac-baba-b0d7431d9287', 'employer', 'Example University', 'exampleuniversity', '{example,exampleuniversity,university}');
INSERT INTO public.hiding_texts VALUES ('0383ab49-d80b-4c2a-aa1a-42bbcce87758', 7, '01ec572b-4e0c-42d5-b42b-90fbaea22b6e', 'employer', 'Example University', 'exampleuniversity', '{example,exampleuniversity,university}');
INSERT INTO public.hidings VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 'heronwicksoftware', 'employer');
INSERT INTO public.hidings VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'blockedexample', 'namesake');
INSERT INTO public.hidings VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'larkfieldlabs', 'name');
INSERT INTO public.identities VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 'Ken Ito', 'seeker@example.com', NULL, '[]');
INSERT INTO public.identities VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'Hana Mori', 'hana.mori@example.com', '090-5550-1234', '[{"email": "hana@example.com", "phone": "090-5550-1234", "fullName": "Hana Mori"}]');
INSERT INTO public.identities VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', 'Test Seeker', 'seeker@example.com', NULL, '[]');
INSERT INTO public.identities VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', 'Test Seeker', 'seeker@example.com', NULL, '[]');
INSERT INTO public.identities VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', 'Test Seeker', 'seeker@example.com', NULL, '[]');
INSERT INTO public.identities VALUES ('01ec572b-4e0c-42d5-b42b-90fbaea22b6e', 'Test Seeker', 'seeker@example.com', NULL, '[]');
INSERT INTO public.images VALUES ('2ab7ac3e-17db-411e-a8d8-22eb10da734d', '\x524946463c000000574542505650382030000000d001009d012a0800080001402625a00274ba01f80003b000fef2eb7ffcd815cd73eff7ffd2e0fd2e0fd2e0ffd2900000', NULL);
INSERT INTO public.images VALUES ('a89c9b56-a399-41e2-88db-c51ca4d2cb0b', '\x524946463a00000057454250565038202e0000009001009d012a0800080001402625a00274ba00039800fefb55e3ffa5c1ffd2e0ffe9707fe9707f1bb2ce1ba40000', NULL);
INSERT INTO public.inbox_messages VALUES ('d2a27847-d3b0-43b8-a5f1-ad149f1c9730', 1, '18a00078-8b32-4646-acc6-c36889102e4e', 'system', '', NULL, NULL, NULL, NULL, false, '2027-01-09 21:15:22.18+00', '2027-01-09 21:15:22.18+00', true, 'companyVerified', '{}');
INSERT INTO public.inbox_messages VALUES ('5d6d5150-95c5-4e6e-af0c-5f1aec97934f', 2, 'e52c5b1d-8be0-46e6-acf0-d5831bb3f71c', 'system', '', NULL, NULL, NULL, NULL, false, '2027-01-09 21:15:22.342+00', '2027-01-09 21:15:22.342+00', true, 'companyVerified', '{}');
INSERT INTO public.inbox_messages VALUES ('f23a6b7f-9e9b-4a75-b08e-c74913c7b56a', 3, '2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', 'system', '', NULL, NULL, NULL, NULL, false, '2027-01-09 21:15:22.556+00', '2027-01-09 21:15:22.556+00', true, 'companyVerified', '{}');
INSERT INTO public.inbox_messages VALUES ('567e2c0c-f06b-49c1-8829-c5187d505b2b', 5, '4f71d4ff-8fe4-43d7-9678-54408ce34295', 'scout', '', NULL, 'scout', '5460e6cf-afac-4ba9-a2e4-4e882972e3b3', NULL, false, '2027-01-09 21:15:22.715+00', '2027-01-09 21:15:22.715+00', true, 'scoutSent', '{"other": "O''Dwyer Freight"}');
INSERT INTO public.inbox_messages VALUES ('6c5f8047-278b-4020-bdcd-f405bcde8e6f', 7, '18a00078-8b32-4646-acc6-c36889102e4e', 'scout', '', NULL, 'scout', '7db8e282-d381-4174-91f1-09f4495b4491', NULL, false, '2027-01-10 21:15:22.801+00', '2027-01-10 21:15:22.801+00', true, 'scoutDeclined', '{"other": "2BFZ528N"}');
INSERT INTO public.inbox_messages VALUES ('72024390-a93e-4b25-a4f0-aa929c147441', 6, '3f106865-bac6-4f82-817d-bed628dc1455', 'scout', '', NULL, 'scout', '7db8e282-d381-4174-91f1-09f4495b4491', NULL, true, '2027-01-10 21:15:22.768+00', '2027-01-10 21:15:22.768+00', true, 'scoutSent', '{"other": "O''Dwyer Freight"}');
INSERT INTO public.inbox_messages VALUES ('d4eb3242-8c0f-4358-8323-b691f1d995d4', 9, '2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', 'scout', '', NULL, 'scout', '871f96de-a450-4c54-b6ec-537efc6b3983', NULL, false, '2027-01-10 21:15:22.881+00', '2027-01-10 21:15:22.881+00', true, 'scoutAccepted', '{"other": "2BFZ528N"}');
INSERT INTO public.inbox_messages VALUES ('3a76556e-7a10-4fb6-98ba-924875bd6b93', 8, '3f106865-bac6-4f82-817d-bed628dc1455', 'scout', '', NULL, 'scout', '871f96de-a450-4c54-b6ec-537efc6b3983', NULL, true, '2027-01-10 21:15:22.845+00', '2027-01-10 21:15:22.845+00', true, 'scoutSent', '{"other": "Blocked Example"}');
INSERT INTO public.inbox_messages VALUES ('39339b19-cf03-4690-b429-3145065b38fa', 10, '4f71d4ff-8fe4-43d7-9678-54408ce34295', 'scout', '', NULL, 'scout', '189f4241-b620-4a00-a24f-c22476888d8f', NULL, true, '2027-01-10 21:15:22.945+00', '2027-01-10 21:15:22.945+00', true, 'scoutSent', '{"other": "Gone Example"}');
INSERT INTO public.inbox_messages VALUES ('7753ceff-0f49-4dbb-a81f-638a0441d3b6', 12, '4f71d4ff-8fe4-43d7-9678-54408ce34295', 'scout', '', NULL, 'chat', '189f4241-b620-4a00-a24f-c22476888d8f', NULL, false, '2027-01-10 21:15:23.012+00', '2027-01-10 21:15:23.012+00', true, 'companyGone', '{"other": "Gone Example"}');
INSERT INTO public.inbox_messages VALUES ('bb7e1b3a-b99a-4356-bb59-46250c183522', 13, '3f106865-bac6-4f82-817d-bed628dc1455', 'favorite', '', NULL, 'company', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 'favorite:416ed463-5a7a-4bf6-bee6-6978c81742aa', false, '2027-01-10 21:15:23.061+00', '2027-01-10 21:15:23.061+00', true, 'favorited', '{"company": "O''Dwyer Freight"}');
INSERT INTO public.inbox_messages VALUES ('53834026-be4b-46cf-8d62-954cc064265e', 15, '18a00078-8b32-4646-acc6-c36889102e4e', 'scout', '', NULL, 'scout', '5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', NULL, false, '2027-01-10 21:15:23.124+00', '2027-01-10 21:15:23.124+00', true, 'scoutAccepted', '{"other": "2BFZ528N"}');
INSERT INTO public.inbox_messages VALUES ('75cb02ee-1cb9-48d1-b348-3e4a6c648d42', 14, '3f106865-bac6-4f82-817d-bed628dc1455', 'scout', '', NULL, 'scout', '5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', NULL, true, '2027-01-10 21:15:23.092+00', '2027-01-10 21:15:23.092+00', true, 'scoutSent', '{"other": "O''Dwyer Freight"}');
INSERT INTO public.inbox_messages VALUES ('d5f14741-21e4-494a-92a7-045c1b19ed18', 16, '3f106865-bac6-4f82-817d-bed628dc1455', 'qrLink', '', 'https://example.com/fair', NULL, NULL, 'qr:3BS7FWH2BJ', false, '2027-01-10 21:15:23.335+00', '2027-01-10 21:15:23.335+00', true, 'qrLink', '{"source": "Spring fair"}');
INSERT INTO public.inbox_messages VALUES ('f1559e4e-bd02-49ac-9b83-721154915c1a', 17, '18a00078-8b32-4646-acc6-c36889102e4e', 'scout', '', NULL, 'chat', '5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', 'chat:5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', false, '2027-01-10 21:15:23.357+00', '2027-01-10 21:15:23.357+00', true, 'newMessage', '{"other": "2BFZ528N"}');
INSERT INTO public.inbox_messages VALUES ('788d18e6-6a0f-44eb-b5a9-6b1b31de9bfa', 18, '3f106865-bac6-4f82-817d-bed628dc1455', 'scout', '', NULL, 'chat', '5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', 'chat:5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', false, '2027-01-10 21:15:23.397+00', '2027-01-10 21:15:23.397+00', true, 'newMessage', '{"other": "O''Dwyer Freight"}');
INSERT INTO public.invites VALUES ('n6OTO3hPnrUAjDN8rEfCLC2FiCtpnVIzSz51xhnW5R4', '416ed463-5a7a-4bf6-bee6-6978c81742aa', '18a00078-8b32-4646-acc6-c36889102e4e', '2027-01-17 21:15:23.691+00');
INSERT INTO public.messages VALUES ('cdb12165-a1cd-40fc-8d3e-faa52cb34f96', 'e3eae5e3-cbe7-4e98-8ab1-76f034e83daf', 1, 'one', 'company', 'Hello, Hana 🙂', '2027-01-10 21:15:23.208+00', '18a00078-8b32-4646-acc6-c36889102e4e', NULL);
INSERT INTO public.messages VALUES ('c5193671-5849-4e9a-a9e0-889f5d43f2c2', 'e3eae5e3-cbe7-4e98-8ab1-76f034e83daf', 2, 'two', 'seeker', 'はい', '2027-01-10 21:15:23.221+00', NULL, NULL);
INSERT INTO public.messages VALUES ('d42955d1-adc9-4346-843b-52f7e49c3bb1', 'e3eae5e3-cbe7-4e98-8ab1-76f034e83daf', 3, 'three', 'company', 'Tuesday?', '2027-01-10 21:15:23.245+00', '18a00078-8b32-4646-acc6-c36889102e4e', NULL);
INSERT INTO public.operator_log VALUES ('4dbee28f-04ef-42e6-a677-df8b6985cf2a', 1, 'ff49c2bd-d888-4973-aaa5-443729dc8741', 'verifyCompany', 'O''Dwyer Freight', '416ed463-5a7a-4bf6-bee6-6978c81742aa', NULL, NULL, 'Checked as a different company with the same name', '2027-01-09 21:15:22.19+00');
INSERT INTO public.operator_log VALUES ('314fbe76-42b8-4289-9c9c-7e3d8c9773f2', 2, 'ff49c2bd-d888-4973-aaa5-443729dc8741', 'verifyCompany', 'Heronwick Software, Inc.', 'c815f35b-a4ff-4f9c-bbe0-f3b3ee5dd9dc', NULL, NULL, 'Checked as a different company with the same name', '2027-01-09 21:15:22.346+00');
INSERT INTO public.operator_log VALUES ('e1fc557f-1437-4c69-a5fd-b9cb94a2f41f', 3, 'ff49c2bd-d888-4973-aaa5-443729dc8741', 'verifyCompany', 'Blocked Example', '56004d6e-c560-4250-8ebe-eb25394a9e78', NULL, NULL, 'Checked as a different company with the same name', '2027-01-09 21:15:22.56+00');
INSERT INTO public.operator_log VALUES ('91f3b3bb-3355-4e0a-81f8-169c3338c8c5', 4, 'ff49c2bd-d888-4973-aaa5-443729dc8741', 'verifyCompany', 'Gone Example', 'dbd5a0fc-b03c-493c-888f-8390443bd279', NULL, NULL, 'Checked as a different company with the same name', '2027-01-09 21:15:22.665+00');
INSERT INTO public.operator_log VALUES ('9ccb9cf3-ab3f-4b47-aa74-c3fa4fa18a32', 5, 'ff49c2bd-d888-4973-aaa5-443729dc8741', 'createQrCode', 'Spring fair (3BS7FWH2BJ)', NULL, NULL, NULL, NULL, '2027-01-10 21:15:23.317+00');
INSERT INTO public.passes VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 1, '2027-01-10 21:15:23.533+00');
INSERT INTO public.profiles VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 'M5KDMNMQ', NULL, 2027, 'Engineer at Heronwick Software', '{engineering}', '{tokyo}', '{Haskell}', 'I like building reliable things.', true, false, '2027-01-09 21:15:22.429+00', false, false, true, false);
INSERT INTO public.profiles VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', '2BFZ528N', '2ab7ac3e-17db-411e-a8d8-22eb10da734d', 2027, 'Example University', '{engineering}', '{tokyo}', '{Épée,Golang,簿記}', 'I build backend services. 設計も好きです。', true, false, '2027-01-10 21:15:23.147+00', false, false, true, false);
INSERT INTO public.profiles VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', '3ZKK825J', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{Go}', 'I like building reliable things.', true, false, '2027-01-10 21:15:23.516+00', false, false, true, false);
INSERT INTO public.profiles VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', '4CNZM24V', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{Go,Rust}', 'I like building reliable things.', true, false, '2027-01-10 21:15:23.591+00', false, false, true, false);
INSERT INTO public.profiles VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', 'T4YWN738', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{Rust}', 'I like building reliable things.', true, false, '2027-01-10 21:15:23.672+00', false, false, true, false);
INSERT INTO public.profiles VALUES ('01ec572b-4e0c-42d5-b42b-90fbaea22b6e', '3J6X3SK7', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{TypeScript,SQL,Go}', 'I like building reliable things.', false, true, '2027-01-10 21:15:23.82+00', false, false, true, false);
INSERT INTO public.push_tokens VALUES ('7b9c25b9-9c20-48f0-b04d-d2dd79b781d7', '3f106865-bac6-4f82-817d-bed628dc1455', 'device', 'ios');
INSERT INTO public.qr_codes VALUES ('3BS7FWH2BJ', 1, 'Spring fair', 'https://example.com/fair', true, '2027-04-10 21:15:23.309+00', '2027-01-10 21:15:23.315+00');
INSERT INTO public.rate_windows VALUES ('uploads:3f106865-bac6-4f82-817d-bed628dc1455', 1, '2027-01-09 21:16:21.929+00');
INSERT INTO public.rate_windows VALUES ('foundings:18a00078-8b32-4646-acc6-c36889102e4e', 1, '2027-01-10 21:15:22.082+00');
INSERT INTO public.rate_windows VALUES ('uploads:18a00078-8b32-4646-acc6-c36889102e4e', 1, '2027-01-09 21:16:22.21+00');
INSERT INTO public.rate_windows VALUES ('foundings:e52c5b1d-8be0-46e6-acf0-d5831bb3f71c', 1, '2027-01-10 21:15:22.281+00');
INSERT INTO public.rate_windows VALUES ('foundings:2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', 1, '2027-01-10 21:15:22.495+00');
INSERT INTO public.rate_windows VALUES ('foundings:1dbc3990-8109-418b-a285-8b3768e02b4a', 1, '2027-01-10 21:15:22.61+00');
INSERT INTO public.rate_windows VALUES ('favorites:416ed463-5a7a-4bf6-bee6-6978c81742aa', 1, '2027-01-11 21:15:23.055+00');
INSERT INTO public.rate_windows VALUES ('publications:416ed463-5a7a-4bf6-bee6-6978c81742aa', 1, '2027-01-11 21:15:23.281+00');
INSERT INTO public.rate_windows VALUES ('reports:3f106865-bac6-4f82-817d-bed628dc1455', 2, '2027-01-10 22:15:23.36+00');
INSERT INTO public.rate_windows VALUES ('reports:18a00078-8b32-4646-acc6-c36889102e4e', 1, '2027-01-10 22:15:23.385+00');
INSERT INTO public.reports VALUES ('aa4ec3a6-b2b7-41e1-8faa-bae62bc17249', 1, '3f106865-bac6-4f82-817d-bed628dc1455', 'message', '416ed463-5a7a-4bf6-bee6-6978c81742aa', NULL, 'cdb12165-a1cd-40fc-8d3e-faa52cb34f96', 'A fictional complaint', '2027-01-10 21:15:23.367+00', NULL, '5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', NULL, 'Hello, Hana 🙂', '', NULL);
INSERT INTO public.reports VALUES ('61fc2e20-1c3b-4f58-a793-da1495603394', 2, '3f106865-bac6-4f82-817d-bed628dc1455', 'company', '56004d6e-c560-4250-8ebe-eb25394a9e78', NULL, NULL, 'Another', '2027-01-10 21:15:23.38+00', NULL, NULL, NULL, '', 'Blocked Example', NULL);
INSERT INTO public.reports VALUES ('b068be58-caf6-44aa-97fc-2e148bb1fcbe', 3, '18a00078-8b32-4646-acc6-c36889102e4e', 'seeker', NULL, '3f106865-bac6-4f82-817d-bed628dc1455', NULL, 'A third', '2027-01-10 21:15:23.4+00', NULL, NULL, NULL, 'I build backend services. 設計も好きです。', 'Example University
Épée, Golang, 簿記', NULL);
INSERT INTO public.saved_searches VALUES ('c57703b0-acef-44a6-a18a-4afeb3cef5bb', '416ed463-5a7a-4bf6-bee6-6978c81742aa', 1, 'Gophers', '{"anySkill": ["Go", "Rust"]}', 3, 2);
INSERT INTO public.scouts VALUES ('5460e6cf-afac-4ba9-a2e4-4e882972e3b3', 1, '416ed463-5a7a-4bf6-bee6-6978c81742aa', '4f71d4ff-8fe4-43d7-9678-54408ce34295', '18a00078-8b32-4646-acc6-c36889102e4e', 'Left to expire', 'Shall we talk?', 'sent', '2027-01-09 21:15:22.683+00', '2027-01-23 21:15:22.683+00', NULL, false, 'fc446a9a-2411-4727-b56f-bf58f5d7bb21', NULL, 0, 0, 0, 0, 0, false, false, NULL, NULL, NULL, NULL, false, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.scouts VALUES ('7db8e282-d381-4174-91f1-09f4495b4491', 2, '416ed463-5a7a-4bf6-bee6-6978c81742aa', '3f106865-bac6-4f82-817d-bed628dc1455', '18a00078-8b32-4646-acc6-c36889102e4e', 'Declined', 'Shall we talk?', 'declined', '2027-01-10 21:15:22.753+00', '2027-01-24 21:15:22.753+00', '2027-01-10 21:15:22.793+00', false, '650973af-9314-4d0f-a994-286bf8adea35', NULL, 0, 0, 0, 0, 0, false, false, NULL, NULL, NULL, NULL, true, NULL, NULL, 0, NULL, NULL);
INSERT INTO public.scouts VALUES ('871f96de-a450-4c54-b6ec-537efc6b3983', 3, '56004d6e-c560-4250-8ebe-eb25394a9e78', '3f106865-bac6-4f82-817d-bed628dc1455', '2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', 'Engineer', 'Shall we talk?', 'accepted', '2027-01-10 21:15:22.829+00', '2027-01-24 21:15:22.829+00', '2027-01-10 21:15:22.875+00', false, '15889615-f668-4b1f-a7fa-0acdff3a4ffd', '2027-01-10 21:15:22.924+00', 0, 0, 0, 0, 0, false, false, NULL, NULL, NULL, NULL, true, 'ended', 'seeker', 0, NULL, NULL);
INSERT INTO public.scouts VALUES ('189f4241-b620-4a00-a24f-c22476888d8f', 4, 'dbd5a0fc-b03c-493c-888f-8390443bd279', '4f71d4ff-8fe4-43d7-9678-54408ce34295', '1dbc3990-8109-418b-a285-8b3768e02b4a', 'Engineer', 'Shall we talk?', 'accepted', '2027-01-10 21:15:22.936+00', '2027-01-24 21:15:22.936+00', '2027-01-10 21:15:22.966+00', false, '795a476c-6466-4321-a5e9-2e7e23e517f1', '2027-01-10 21:15:23.005+00', 0, 0, 0, 0, 0, false, false, NULL, NULL, NULL, NULL, true, 'companyGone', 'company', 0, NULL, NULL);
INSERT INTO public.scouts VALUES ('5f7fb8c0-5929-4785-9d60-e8ca1cbd9420', 8, '416ed463-5a7a-4bf6-bee6-6978c81742aa', '3f106865-bac6-4f82-817d-bed628dc1455', '18a00078-8b32-4646-acc6-c36889102e4e', 'Engineer', 'Shall we talk?', 'accepted', '2027-01-10 21:15:23.078+00', '2027-01-24 21:15:23.078+00', '2027-01-10 21:15:23.12+00', false, 'e3eae5e3-cbe7-4e98-8ab1-76f034e83daf', NULL, 3, 2, 0, 1, 1, true, true, NULL, NULL, NULL, NULL, true, NULL, NULL, 1, 'company', '2027-01-10 21:15:23.245+00');
INSERT INTO public.search_entries VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', false, 0, 1, NULL, 'QjmGqcWJji8BODU3', '''smbookkeeping'' ''smgo'' ''sp簿記'' ''sp記'' ''swepe'' ''tbookkeeping'' ''tepee'' ''tgo''', '''u0atokyo'' ''u0jengineering'' ''u0mbookkeeping'' ''u0mengineering'' ''u0mgo'' ''u0o'' ''u0p簿記'' ''u0p記'' ''u0smbookkeeping'' ''u0smgo'' ''u0sp簿記'' ''u0sp記'' ''u0swepe'' ''u0tbookkeeping'' ''u0tepee'' ''u0tgo'' ''u0w2bfz528n'' ''u0wengin'' ''u0wepe'' ''u0y2027''');
INSERT INTO public.search_entries VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', true, 0, 2, '2027-01-09 21:15:21.984+00', '2NSUJSEeHL_zhUae', '''smbookkeeping'' ''smgo'' ''sp簿記'' ''sp記'' ''swepe'' ''tbookkeeping'' ''tepee'' ''tgo''', '''v0atokyo'' ''v0jengineering'' ''v0mbackend'' ''v0mbookkeeping'' ''v0mengineering'' ''v0mgo'' ''v0o'' ''v0pきで'' ''v0pす'' ''v0pです'' ''v0pも好'' ''v0p好き'' ''v0p簿記'' ''v0p計も'' ''v0p記'' ''v0p設計'' ''v0smbookkeeping'' ''v0smgo'' ''v0sp簿記'' ''v0sp記'' ''v0swepe'' ''v0tbookkeeping'' ''v0tepee'' ''v0tgo'' ''v0w2bfz528n'' ''v0wbackend'' ''v0wbuild'' ''v0wengin'' ''v0wepe'' ''v0wexampl'' ''v0wi'' ''v0wservic'' ''v0wunivers'' ''v0y2027''');
INSERT INTO public.search_entries VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', true, 0, 3, NULL, 'bxR-tLUb_R_xk2kh', '''smhaskell'' ''thaskell''', '''v0atokyo'' ''v0jengineering'' ''v0mengineering'' ''v0mhaskell'' ''v0o'' ''v0smhaskell'' ''v0thaskell'' ''v0wbuild'' ''v0wengin'' ''v0wheronwick'' ''v0wi'' ''v0wlike'' ''v0wm5kdmnmq'' ''v0wreliabl'' ''v0wsoftwar'' ''v0wthing'' ''v0y2027''');
INSERT INTO public.search_entries VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', false, 0, 2, NULL, '9PjIGMU9pLPRLW9T', '''smhaskell'' ''thaskell''', '''u0atokyo'' ''u0jengineering'' ''u0mengineering'' ''u0mhaskell'' ''u0o'' ''u0smhaskell'' ''u0thaskell'' ''u0wengin'' ''u0wm5kdmnmq'' ''u0y2027''');
INSERT INTO public.search_entries VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', true, 0, 4, NULL, 'jOyuJLKAssKzf7Uh', '''smgo'' ''tgo''', '''v0atokyo'' ''v0jengineering'' ''v0mengineering'' ''v0mgo'' ''v0o'' ''v0smgo'' ''v0tgo'' ''v0w3zkk825j'' ''v0wbuild'' ''v0wengin'' ''v0wexampl'' ''v0wi'' ''v0wlike'' ''v0wreliabl'' ''v0wthing'' ''v0wunivers'' ''v0y2027''');
INSERT INTO public.search_entries VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', false, 0, 3, NULL, 'Xe5zCREDubR-wZ01', '''smgo'' ''tgo''', '''u0atokyo'' ''u0jengineering'' ''u0mengineering'' ''u0mgo'' ''u0o'' ''u0smgo'' ''u0tgo'' ''u0w3zkk825j'' ''u0wengin'' ''u0y2027''');
INSERT INTO public.search_entries VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', true, 9, 40001, NULL, 'Pcja_Vxrf6ylo4lu', '''smgo'' ''smrust'' ''tgo'' ''trust''', '''v9atokyo'' ''v9jengineering'' ''v9mengineering'' ''v9mgo'' ''v9mrust'' ''v9o'' ''v9smgo'' ''v9smrust'' ''v9tgo'' ''v9trust'' ''v9w4cnzm24v'' ''v9wbuild'' ''v9wengin'' ''v9wexampl'' ''v9wi'' ''v9wlike'' ''v9wreliabl'' ''v9wthing'' ''v9wunivers'' ''v9y2027''');
INSERT INTO public.search_entries VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', false, 2, 9001, NULL, 'a-RhmEc_4YBAasMN', '''smgo'' ''smrust'' ''tgo'' ''trust''', '''u2atokyo'' ''u2jengineering'' ''u2mengineering'' ''u2mgo'' ''u2mrust'' ''u2o'' ''u2smgo'' ''u2smrust'' ''u2tgo'' ''u2trust'' ''u2w4cnzm24v'' ''u2wengin'' ''u2y2027''');
INSERT INTO public.search_entries VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', true, 9, 40002, NULL, 'AWQMU8_Dl8ys63UM', '''smrust'' ''trust''', '''v9atokyo'' ''v9jengineering'' ''v9mengineering'' ''v9mrust'' ''v9o'' ''v9smrust'' ''v9trust'' ''v9wbuild'' ''v9wengin'' ''v9wexampl'' ''v9wi'' ''v9wlike'' ''v9wreliabl'' ''v9wt4ywn738'' ''v9wthing'' ''v9wunivers'' ''v9y2027''');
INSERT INTO public.search_entries VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', false, 2, 9002, NULL, 'lJQUGuxGvTFAz1Wf', '''smrust'' ''trust''', '''u2atokyo'' ''u2jengineering'' ''u2mengineering'' ''u2mrust'' ''u2o'' ''u2smrust'' ''u2trust'' ''u2wengin'' ''u2wt4ywn738'' ''u2y2027''');
INSERT INTO public.search_entries VALUES ('01ec572b-4e0c-42d5-b42b-90fbaea22b6e', true, 9, 40003, NULL, 'bWtlC5TqP-og7Kgt', '', '');
INSERT INTO public.search_entries VALUES ('01ec572b-4e0c-42d5-b42b-90fbaea22b6e', false, 2, 9003, NULL, 'tP3KWtRfwmc4J4ha', '', '');
INSERT INTO public.search_skills VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'bookkeeping', '簿記');
INSERT INTO public.search_skills VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'epee', 'Épée');
INSERT INTO public.search_skills VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 'go', 'Golang');
INSERT INTO public.search_skills VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 'haskell', 'Haskell');
INSERT INTO public.search_skills VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', 'go', 'Go');
INSERT INTO public.search_skills VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', 'go', 'Go');
INSERT INTO public.search_skills VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', 'rust', 'Rust');
INSERT INTO public.search_skills VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', 'rust', 'Rust');
INSERT INTO public.seeker_notes VALUES ('ed3fdbb8-6f86-43a3-89f2-860167acfdb3', 1, '416ed463-5a7a-4bf6-bee6-6978c81742aa', '3f106865-bac6-4f82-817d-bed628dc1455', '18a00078-8b32-4646-acc6-c36889102e4e', 'A fictional note', true, '2027-01-10 21:15:23.436+00', NULL);
INSERT INTO public.sessions VALUES ('a341d68a-b45a-407e-bbf2-1ce15ef5a374', 'PLiaqGglYOXqmHIFCKRBWJJZjhUYYRt9ls-eGEh-DzE', 'ff49c2bd-d888-4973-aaa5-443729dc8741', '2027-01-09 21:15:22.136+00');
INSERT INTO public.sessions VALUES ('bfdae001-410f-4efd-b985-68fd160af2ff', '3qtIrQLYwhjAvqjUPFW_R2Kyq-v3euHPK2GGwRBnxgU', 'ff49c2bd-d888-4973-aaa5-443729dc8741', '2027-01-09 21:15:22.323+00');
INSERT INTO public.sessions VALUES ('dbd31ae5-c985-4123-8725-65ba0e530c98', '3FfqB7aVzsopYwETMqJ8cOItoVlIUFqogBeey4wWJbI', 'ff49c2bd-d888-4973-aaa5-443729dc8741', '2027-01-09 21:15:22.538+00');
INSERT INTO public.sessions VALUES ('c3286eb0-094b-4c28-8ac1-4b3e4f509879', 'sv0aAf_rjT21_VJcxBRVb5E0avHBeXMNHLzmdx-8vo8', 'ff49c2bd-d888-4973-aaa5-443729dc8741', '2027-01-09 21:15:22.643+00');
INSERT INTO public.sessions VALUES ('fa738bd8-055b-4ffc-83ef-5c4786bbe9d1', 'YFSd053QvZ68cQ2woT5MEANykZCkfXW4DV9NiQyywZ0', '4f71d4ff-8fe4-43d7-9678-54408ce34295', '2027-01-10 21:15:22.957+00');
INSERT INTO public.sessions VALUES ('615910e1-550d-4048-88c7-aee2fc984d51', 'PitKz2QlYHEdUDe0vLwVt7DD9_iviZAjuqlSGqIaucY', '71775f08-77c1-4c8d-a656-8f270023e740', '2027-01-10 21:15:23.492+00');
INSERT INTO public.sessions VALUES ('0f73a3ba-e0b3-42ca-9956-bde0812b08e1', 'InmNyYZSBhPu-H4oblnXiAXydKGyalgQu5T_nTS4_rM', 'ee086681-4152-4608-b49d-da5e11919ea0', '2027-01-10 21:15:23.569+00');
INSERT INTO public.sessions VALUES ('3798b80c-29d6-4fbe-a691-aff86e0c819e', 'c3Bb57BRRot87gdI_BD9bI3CRsprcUWBi9bs62REmGs', 'c1c03cc3-a416-44ac-baba-b0d7431d9287', '2027-01-10 21:15:23.635+00');
INSERT INTO public.sessions VALUES ('02427af4-4bf2-4ebf-b857-b7a8dc383287', 'a-bqYVJWc1XZ8vHVW7agLtNJqnk0nxCX_LCN9KoasjE', '01ec572b-4e0c-42d5-b42b-90fbaea22b6e', '2027-01-10 21:15:23.729+00');
INSERT INTO public.sessions VALUES ('7b9c25b9-9c20-48f0-b04d-d2dd79b781d7', 'FJfX_vB5XuRcvhgn8ZrHbh8b3LKbviKLWHm_b-Mxnto', '3f106865-bac6-4f82-817d-bed628dc1455', '2027-01-24 21:15:23.836+00');
INSERT INTO public.sessions VALUES ('524f2e5b-1fc6-46dd-a7bf-74447e44603d', 'OjBX6Z18UC1rZh0ySked59Ke7_Uvedo_HE9brAkylRY', '18a00078-8b32-4646-acc6-c36889102e4e', '2027-01-24 21:15:23.836+00');
INSERT INTO public.sessions VALUES ('f9ef741e-7747-48ff-8f99-fe4dc6ddb0c1', 'zLeXLmlQuJETbjAlKnB4W1jTprgI43_HVtVuhJnJ8ZU', 'e52c5b1d-8be0-46e6-acf0-d5831bb3f71c', '2027-01-24 21:15:23.836+00');
INSERT INTO public.sessions VALUES ('2ca3ba3a-497c-4012-bf37-627598119fd7', '-oDeRdyRfljcZZkujP5S9bRDKEoyZrB1fvjgaoL6VdA', '2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', '2027-01-24 21:15:23.836+00');
INSERT INTO public.sessions VALUES ('d391ec41-fb9b-4882-9a85-976852b9102a', 'XZ9DtCQ1-RJE8AyfsL1RdDt3Lv8S7HWWZ8Fk3P2CsIc', 'ff49c2bd-d888-4973-aaa5-443729dc8741', '2027-01-24 21:15:23.836+00');
INSERT INTO public.sign_in_codes VALUES ('YgTHwJeZIfBmntFPejqzv51JM8WXTDWq_2KWJB4e0zM', 'demo:account-9f03d074-3c19-4eb7-9135-54503e8a9458', 'G0liyrVagy9GV5xJF1BIhQzAqzr0A4I16WFBJXBy1DY', '2027-01-24 21:16:23.836+00', NULL, NULL, NULL);
INSERT INTO public.users VALUES ('3f106865-bac6-4f82-817d-bed628dc1455', 3, 'demo:account-9f03d074-3c19-4eb7-9135-54503e8a9458', 'seeker', NULL, '', NULL, NULL, '{"events": false, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:21.668+00', NULL, NULL);
INSERT INTO public.users VALUES ('18a00078-8b32-4646-acc6-c36889102e4e', 4, 'demo:account-1e8ee350-60a8-4001-bc0a-8363687b1274', 'recruiter', '416ed463-5a7a-4bf6-bee6-6978c81742aa', '', '2027-01-09 21:15:22.089+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:22.065+00', NULL, NULL);
INSERT INTO public.users VALUES ('e52c5b1d-8be0-46e6-acf0-d5831bb3f71c', 6, 'demo:account-87e3473e-b8e6-404a-82a7-978a5d76ac6a', 'recruiter', 'c815f35b-a4ff-4f9c-bbe0-f3b3ee5dd9dc', '', '2027-01-09 21:15:22.284+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:22.266+00', NULL, NULL);
INSERT INTO public.users VALUES ('4f71d4ff-8fe4-43d7-9678-54408ce34295', 8, 'demo:account-12a86fe2-e256-4eab-a13f-b102bc8cef16', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:22.376+00', NULL, NULL);
INSERT INTO public.users VALUES ('2b153c9f-5aeb-4b93-87db-5ae0b502d2c3', 9, 'demo:account-903978dc-c524-4896-acb1-e0307877d781', 'recruiter', '56004d6e-c560-4250-8ebe-eb25394a9e78', '', '2027-01-09 21:15:22.497+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:22.48+00', NULL, NULL);
INSERT INTO public.users VALUES ('ff49c2bd-d888-4973-aaa5-443729dc8741', 1, 'demo:operator', 'operator', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:21.343+00', NULL, NULL);
INSERT INTO public.users VALUES ('1dbc3990-8109-418b-a285-8b3768e02b4a', 11, 'demo:account-eb1b929b-cdb6-4c38-98ea-694673e49d40', 'recruiter', NULL, '', '2027-01-09 21:15:22.612+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-09 21:15:22.595+00', NULL, NULL);
INSERT INTO public.users VALUES ('71775f08-77c1-4c8d-a656-8f270023e740', 13, 'demo:account-86c66afe-65ad-4dd7-9364-974913096a61', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-10 21:15:23.491+00', NULL, NULL);
INSERT INTO public.users VALUES ('ee086681-4152-4608-b49d-da5e11919ea0', 14, 'demo:account-78d5dab7-572d-40fb-8904-8051efec3851', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-10 21:15:23.567+00', NULL, NULL);
INSERT INTO public.users VALUES ('c1c03cc3-a416-44ac-baba-b0d7431d9287', 15, 'demo:account-84159b98-f827-4aa1-8159-eeb8c6664e20', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-10 21:15:23.634+00', NULL, NULL);
INSERT INTO public.users VALUES ('01ec572b-4e0c-42d5-b42b-90fbaea22b6e', 16, 'demo:account-ddb16fec-0e5e-4c42-a904-edc16f4d0ce2', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-10 21:15:23.728+00', '2027-01-10 21:15:23.811+00', NULL);
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 12, true);
SELECT pg_catalog.setval('public.blocks_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.bookings_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.companies_ordinal_seq', 4, true);
SELECT pg_catalog.setval('public.disclosures_ordinal_seq', 3, true);
SELECT pg_catalog.setval('public.favorite_answers_ordinal_seq', 1, false);
SELECT pg_catalog.setval('public.favorites_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.former_company_names_ordinal_seq', 1, false);
SELECT pg_catalog.setval('public.hiding_texts_ordinal_seq', 7, true);
SELECT pg_catalog.setval('public.inbox_messages_ordinal_seq', 18, true);
SELECT pg_catalog.setval('public.interviews_ordinal_seq', 1, false);
SELECT pg_catalog.setval('public.operator_log_ordinal_seq', 5, true);
SELECT pg_catalog.setval('public.passes_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.positions_ordinal_seq', 1, false);
SELECT pg_catalog.setval('public.qr_codes_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.reports_ordinal_seq', 3, true);
SELECT pg_catalog.setval('public.saved_searches_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.scouts_ordinal_seq', 8, true);
SELECT pg_catalog.setval('public.search_ordinals_unverified', 9003, true);
SELECT pg_catalog.setval('public.search_ordinals_verified', 40003, true);
SELECT pg_catalog.setval('public.seeker_notes_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, false);
SELECT pg_catalog.setval('public.users_ordinal_seq', 16, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.backfills
    ADD CONSTRAINT backfills_pkey PRIMARY KEY (name);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.candidates
    ADD CONSTRAINT candidates_pkey PRIMARY KEY (scout_id);
ALTER TABLE ONLY public.card_views
    ADD CONSTRAINT card_views_seeker_id_company_id_day_pk PRIMARY KEY (seeker_id, company_id, day);
ALTER TABLE ONLY public.checked_names
    ADD CONSTRAINT checked_names_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_logo_id_unique UNIQUE (logo_id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.database_purpose
    ADD CONSTRAINT database_purpose_pkey PRIMARY KEY (only_row);
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_seeker_id_ordinal_pk PRIMARY KEY (seeker_id, ordinal);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.favorite_answers
    ADD CONSTRAINT favorite_answers_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_company_id_seeker_id_pk PRIMARY KEY (company_id, seeker_id);
ALTER TABLE ONLY public.former_company_names
    ADD CONSTRAINT former_company_names_company_id_ordinal_pk PRIMARY KEY (company_id, ordinal);
ALTER TABLE ONLY public.frozen_cards
    ADD CONSTRAINT frozen_cards_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.hiding_texts
    ADD CONSTRAINT hiding_texts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.hidings
    ADD CONSTRAINT hidings_seeker_id_name_key_because_pk PRIMARY KEY (seeker_id, name_key, because);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.interviews
    ADD CONSTRAINT interviews_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.operator_log
    ADD CONSTRAINT operator_log_ordinal_unique UNIQUE (ordinal);
ALTER TABLE ONLY public.operator_log
    ADD CONSTRAINT operator_log_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_photo_id_unique UNIQUE (photo_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_public_code_unique UNIQUE (public_code);
ALTER TABLE ONLY public.provider_grants
    ADD CONSTRAINT provider_grants_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.provider_grants
    ADD CONSTRAINT provider_grants_user_id_unique UNIQUE (user_id);
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_pkey PRIMARY KEY (session_id);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_ordinal_unique UNIQUE (ordinal);
ALTER TABLE ONLY public.qr_codes
    ADD CONSTRAINT qr_codes_pkey PRIMARY KEY (code);
ALTER TABLE ONLY public.rate_windows
    ADD CONSTRAINT rate_windows_pkey PRIMARY KEY (key);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_ordinal_unique UNIQUE (ordinal);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.saved_searches
    ADD CONSTRAINT saved_searches_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_conversation_id_unique UNIQUE (conversation_id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_seeker_id_verified_pk PRIMARY KEY (seeker_id, verified);
ALTER TABLE ONLY public.search_skills
    ADD CONSTRAINT search_skills_seeker_id_key_pk PRIMARY KEY (seeker_id, key);
ALTER TABLE ONLY public.seeker_notes
    ADD CONSTRAINT seeker_notes_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_unique UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (state);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_id_unique UNIQUE (auth_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX blocks_company_id_index ON public.blocks USING btree (company_id);
CREATE INDEX bookings_event_id_ordinal_index ON public.bookings USING btree (event_id, ordinal);
CREATE UNIQUE INDEX bookings_one_per_event ON public.bookings USING btree (seeker_id, event_id);
CREATE INDEX candidates_owner_id_index ON public.candidates USING btree (owner_id);
CREATE INDEX card_views_viewed_at_index ON public.card_views USING btree (viewed_at);
CREATE INDEX checked_names_company_id_index ON public.checked_names USING btree (company_id);
CREATE INDEX checked_names_head_index ON public.checked_names USING btree (head);
CREATE INDEX checked_names_name_key_index ON public.checked_names USING btree (name_key);
CREATE INDEX checked_names_runs_index ON public.checked_names USING gin (runs) WITH (fastupdate=off);
CREATE INDEX companies_name_key_ordinal_index ON public.companies USING btree (name_key, ordinal);
CREATE INDEX companies_verified_ordinal_index ON public.companies USING btree (verified, ordinal);
CREATE UNIQUE INDEX disclosures_standing ON public.disclosures USING btree (company_id, seeker_id) WHERE (revoked_at IS NULL);
CREATE INDEX events_company_id_starts_at_id_index ON public.events USING btree (company_id, starts_at, id);
CREATE INDEX events_drafts_by_company ON public.events USING btree (company_id) WHERE (NOT was_published);
CREATE INDEX events_published_by_company ON public.events USING btree (company_id, starts_at, id) WHERE (status = 'published'::text);
CREATE INDEX events_starts_at_id_index ON public.events USING btree (starts_at, id) WHERE (status = 'published'::text);
CREATE INDEX favorite_answers_company_id_ordinal_index ON public.favorite_answers USING btree (company_id, ordinal) WHERE (answer = 'interested'::text);
CREATE INDEX favorites_company_id_ordinal_index ON public.favorites USING btree (company_id, ordinal);
CREATE INDEX favorites_recruiter_id_index ON public.favorites USING btree (recruiter_id);
CREATE INDEX favorites_seeker_id_index ON public.favorites USING btree (seeker_id) WHERE (NOT seen);
CREATE INDEX favorites_seeker_id_ordinal_index ON public.favorites USING btree (seeker_id, ordinal);
CREATE INDEX frozen_cards_company_id_index ON public.frozen_cards USING btree (company_id);
CREATE INDEX frozen_cards_photo_id_index ON public.frozen_cards USING btree (photo_id);
CREATE INDEX hiding_texts_head_index ON public.hiding_texts USING btree (head);
CREATE UNIQUE INDEX hiding_texts_one_employer ON public.hiding_texts USING btree (seeker_id) WHERE (because = 'employer'::text);
CREATE INDEX hiding_texts_runs_index ON public.hiding_texts USING gin (runs);
CREATE INDEX hiding_texts_seeker_id_index ON public.hiding_texts USING btree (seeker_id);
CREATE INDEX inbox_messages_user_id_index ON public.inbox_messages USING btree (user_id) WHERE (NOT read);
CREATE INDEX inbox_messages_user_id_ordinal_index ON public.inbox_messages USING btree (user_id, ordinal);
CREATE UNIQUE INDEX inbox_one_per_subject ON public.inbox_messages USING btree (user_id, subject);
CREATE INDEX interviews_company_id_current_until_index ON public.interviews USING btree (company_id, current_until);
CREATE INDEX interviews_remind_at_index ON public.interviews USING btree (remind_at) WHERE (remind_at IS NOT NULL);
CREATE INDEX interviews_scout_id_ordinal_index ON public.interviews USING btree (scout_id, ordinal);
CREATE INDEX interviews_seeker_id_current_until_index ON public.interviews USING btree (seeker_id, current_until);
CREATE INDEX invites_created_by_index ON public.invites USING btree (created_by);
CREATE INDEX messages_author_id_index ON public.messages USING btree (author_id) WHERE (author_id IS NOT NULL);
CREATE UNIQUE INDEX messages_client_id ON public.messages USING btree (conversation_id, sender, client_id);
CREATE UNIQUE INDEX messages_seq ON public.messages USING btree (conversation_id, seq);
CREATE INDEX messages_signature_id_index ON public.messages USING btree (signature_id) WHERE (signature_id IS NOT NULL);
CREATE INDEX operator_log_company_id_ordinal_index ON public.operator_log USING btree (company_id, ordinal);
CREATE INDEX operator_log_seeker_id_ordinal_index ON public.operator_log USING btree (seeker_id, ordinal);
CREATE INDEX passes_company_id_ordinal_index ON public.passes USING btree (company_id, ordinal);
CREATE INDEX positions_company_id_ordinal_index ON public.positions USING btree (company_id, ordinal);
CREATE INDEX push_tokens_user_id_index ON public.push_tokens USING btree (user_id);
CREATE INDEX reports_company_id_ordinal_index ON public.reports USING btree (company_id, ordinal);
CREATE INDEX reports_event_id_index ON public.reports USING btree (event_id);
CREATE INDEX reports_open ON public.reports USING btree (ordinal) WHERE (resolved_at IS NULL);
CREATE INDEX reports_reporter_id_index ON public.reports USING btree (reporter_id);
CREATE INDEX reports_scout_id_index ON public.reports USING btree (scout_id);
CREATE INDEX reports_seeker_id_index ON public.reports USING btree (seeker_id);
CREATE INDEX saved_searches_company_id_ordinal_index ON public.saved_searches USING btree (company_id, ordinal);
CREATE INDEX scouts_company_id_created_at_index ON public.scouts USING btree (company_id, created_at);
CREATE INDEX scouts_company_id_ordinal_index ON public.scouts USING btree (company_id, ordinal);
CREATE INDEX scouts_company_unnoticed ON public.scouts USING btree (id) WHERE ((company_unread > 0) AND (NOT company_notified));
CREATE INDEX scouts_created_at_index ON public.scouts USING btree (created_at);
CREATE INDEX scouts_expires_at_index ON public.scouts USING btree (expires_at) WHERE (status = ANY (ARRAY['sent'::text, 'read'::text]));
CREATE UNIQUE INDEX scouts_one_open ON public.scouts USING btree (company_id, seeker_id) WHERE (status = ANY (ARRAY['sent'::text, 'read'::text]));
CREATE INDEX scouts_recruiter_id_index ON public.scouts USING btree (recruiter_id);
CREATE INDEX scouts_seeker_id_company_id_created_at_index ON public.scouts USING btree (seeker_id, company_id, created_at);
CREATE INDEX scouts_seeker_unnoticed ON public.scouts USING btree (id) WHERE ((seeker_unread > 0) AND (NOT seeker_notified));
CREATE INDEX scouts_signature_id_index ON public.scouts USING btree (signature_id) WHERE (signature_id IS NOT NULL);
CREATE INDEX search_entries_tokens_index ON public.search_entries USING gin (tokens) WITH (fastupdate=off);
CREATE INDEX search_entries_verified_era_ordinal_index ON public.search_entries USING btree (verified, era, ordinal);
CREATE INDEX search_skills_key_index ON public.search_skills USING btree (key text_pattern_ops);
CREATE INDEX seeker_notes_author_id_index ON public.seeker_notes USING btree (author_id);
CREATE INDEX seeker_notes_seeker_id_company_id_ordinal_index ON public.seeker_notes USING btree (seeker_id, company_id, ordinal);
CREATE INDEX sessions_last_used_at_index ON public.sessions USING btree (last_used_at);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE UNIQUE INDEX signatures_one_in_use ON public.signatures USING btree (user_id) WHERE in_use;
CREATE INDEX signatures_user_id_index ON public.signatures USING btree (user_id);
CREATE INDEX users_company_id_index ON public.users USING btree (company_id) WHERE (company_id IS NOT NULL);
CREATE INDEX users_created_at_index ON public.users USING btree (created_at);
CREATE INDEX users_deletion_requested_at_index ON public.users USING btree (deletion_requested_at) WHERE (deletion_requested_at IS NOT NULL);
CREATE INDEX users_qr_code_index ON public.users USING btree (qr_code) WHERE (qr_code IS NOT NULL);
CREATE TRIGGER operator_log_keeps_rows BEFORE DELETE OR TRUNCATE ON public.operator_log FOR EACH STATEMENT EXECUTE FUNCTION public.refuse_log_change();
CREATE TRIGGER operator_log_keeps_values BEFORE UPDATE ON public.operator_log FOR EACH STATEMENT WHEN ((pg_trigger_depth() = 0)) EXECUTE FUNCTION public.refuse_log_change();
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_event_id_events_id_fk FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.candidates
    ADD CONSTRAINT candidates_owner_id_users_id_fk FOREIGN KEY (owner_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.candidates
    ADD CONSTRAINT candidates_scout_id_scouts_id_fk FOREIGN KEY (scout_id) REFERENCES public.scouts(id);
ALTER TABLE ONLY public.card_views
    ADD CONSTRAINT card_views_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.card_views
    ADD CONSTRAINT card_views_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.checked_names
    ADD CONSTRAINT checked_names_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_logo_id_images_id_fk FOREIGN KEY (logo_id) REFERENCES public.images(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.favorite_answers
    ADD CONSTRAINT favorite_answers_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.favorite_answers
    ADD CONSTRAINT favorite_answers_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_recruiter_id_users_id_fk FOREIGN KEY (recruiter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.former_company_names
    ADD CONSTRAINT former_company_names_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.frozen_cards
    ADD CONSTRAINT frozen_cards_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.frozen_cards
    ADD CONSTRAINT frozen_cards_photo_id_images_id_fk FOREIGN KEY (photo_id) REFERENCES public.images(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.frozen_cards
    ADD CONSTRAINT frozen_cards_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.hiding_texts
    ADD CONSTRAINT hiding_texts_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.hidings
    ADD CONSTRAINT hidings_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.interviews
    ADD CONSTRAINT interviews_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.interviews
    ADD CONSTRAINT interviews_scout_id_scouts_id_fk FOREIGN KEY (scout_id) REFERENCES public.scouts(id);
ALTER TABLE ONLY public.interviews
    ADD CONSTRAINT interviews_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_created_by_users_id_fk FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_scouts_conversation_id_fk FOREIGN KEY (conversation_id) REFERENCES public.scouts(conversation_id);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_signature_id_signatures_id_fk FOREIGN KEY (signature_id) REFERENCES public.signatures(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.operator_log
    ADD CONSTRAINT operator_log_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.operator_log
    ADD CONSTRAINT operator_log_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.passes
    ADD CONSTRAINT passes_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.positions
    ADD CONSTRAINT positions_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_photo_id_images_id_fk FOREIGN KEY (photo_id) REFERENCES public.images(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.provider_grants
    ADD CONSTRAINT provider_grants_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_event_id_events_id_fk FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_message_id_messages_id_fk FOREIGN KEY (message_id) REFERENCES public.messages(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_scout_id_scouts_id_fk FOREIGN KEY (scout_id) REFERENCES public.scouts(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.saved_searches
    ADD CONSTRAINT saved_searches_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_recruiter_id_users_id_fk FOREIGN KEY (recruiter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_signature_id_signatures_id_fk FOREIGN KEY (signature_id) REFERENCES public.signatures(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.search_skills
    ADD CONSTRAINT search_skills_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.seeker_notes
    ADD CONSTRAINT seeker_notes_author_id_users_id_fk FOREIGN KEY (author_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.seeker_notes
    ADD CONSTRAINT seeker_notes_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.seeker_notes
    ADD CONSTRAINT seeker_notes_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.signatures
    ADD CONSTRAINT signatures_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_qr_code_qr_codes_code_fk FOREIGN KEY (qr_code) REFERENCES public.qr_codes(code);
