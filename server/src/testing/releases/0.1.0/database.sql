-- A pg_dump of a database that the first release made through its API, with one long message cut short.
-- Everyone in it is fictional. Never change it: it stands for the databases that are in use.
CREATE SCHEMA drizzle;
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
CREATE TABLE public.blocks (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    created_at timestamp(3) with time zone NOT NULL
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
    created_at timestamp(3) with time zone NOT NULL
);
CREATE SEQUENCE public.companies_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.companies_ordinal_seq OWNED BY public.companies.ordinal;
CREATE TABLE public.disclosures (
    seeker_id uuid NOT NULL,
    company_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    revealed_at timestamp(3) with time zone NOT NULL,
    revoked_at timestamp(3) with time zone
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
    CONSTRAINT events_seats CHECK (((booked_count >= 0) AND (booked_count <= capacity))),
    CONSTRAINT events_status CHECK ((status = ANY (ARRAY['draft'::text, 'published'::text, 'cancelled'::text, 'ended'::text]))),
    CONSTRAINT events_times CHECK ((ends_at > starts_at))
);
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
CREATE TABLE public.identities (
    user_id uuid NOT NULL,
    full_name text DEFAULT ''::text NOT NULL,
    email text DEFAULT ''::text NOT NULL,
    phone text
);
CREATE TABLE public.images (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    bytes bytea NOT NULL
);
CREATE TABLE public.inbox_messages (
    id uuid DEFAULT gen_random_uuid() NOT NULL,
    ordinal bigint NOT NULL,
    user_id uuid NOT NULL,
    kind text NOT NULL,
    title text NOT NULL,
    url text,
    target text,
    target_id uuid,
    subject text,
    read boolean DEFAULT false NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    pushed_at timestamp(3) with time zone NOT NULL,
    push_due boolean DEFAULT true NOT NULL
);
CREATE SEQUENCE public.inbox_messages_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.inbox_messages_ordinal_seq OWNED BY public.inbox_messages.ordinal;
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
    CONSTRAINT messages_sender CHECK ((sender = ANY (ARRAY['seeker'::text, 'company'::text])))
);
CREATE TABLE public.profiles (
    user_id uuid NOT NULL,
    ordinal bigint NOT NULL,
    public_code text NOT NULL,
    photo_id uuid,
    grad_year integer,
    school_or_employer text DEFAULT ''::text NOT NULL,
    job_types text[] DEFAULT '{}'::text[] NOT NULL,
    areas text[] DEFAULT '{}'::text[] NOT NULL,
    skills text[] DEFAULT '{}'::text[] NOT NULL,
    skill_keys text[] DEFAULT '{}'::text[] NOT NULL,
    intro text DEFAULT ''::text NOT NULL,
    visible boolean DEFAULT false NOT NULL,
    deletion_requested boolean DEFAULT false NOT NULL,
    updated_at timestamp(3) with time zone NOT NULL,
    CONSTRAINT profiles_hidden_on_deletion CHECK ((NOT (visible AND deletion_requested)))
);
CREATE SEQUENCE public.profiles_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.profiles_ordinal_seq OWNED BY public.profiles.ordinal;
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
    reporter_id uuid NOT NULL,
    target text NOT NULL,
    company_id uuid,
    seeker_id uuid,
    message_id uuid,
    reason text NOT NULL,
    created_at timestamp(3) with time zone NOT NULL,
    resolved_at timestamp(3) with time zone
);
CREATE SEQUENCE public.reports_ordinal_seq
    START WITH 1
    INCREMENT BY 1
    NO MINVALUE
    NO MAXVALUE
    CACHE 1;
ALTER SEQUENCE public.reports_ordinal_seq OWNED BY public.reports.ordinal;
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
    ordinal bigint NOT NULL,
    tags text[] NOT NULL
);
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
    expires_at timestamp(3) with time zone NOT NULL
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
ALTER TABLE ONLY public.favorites ALTER COLUMN ordinal SET DEFAULT nextval('public.favorites_ordinal_seq'::regclass);
ALTER TABLE ONLY public.inbox_messages ALTER COLUMN ordinal SET DEFAULT nextval('public.inbox_messages_ordinal_seq'::regclass);
ALTER TABLE ONLY public.profiles ALTER COLUMN ordinal SET DEFAULT nextval('public.profiles_ordinal_seq'::regclass);
ALTER TABLE ONLY public.qr_codes ALTER COLUMN ordinal SET DEFAULT nextval('public.qr_codes_ordinal_seq'::regclass);
ALTER TABLE ONLY public.reports ALTER COLUMN ordinal SET DEFAULT nextval('public.reports_ordinal_seq'::regclass);
ALTER TABLE ONLY public.scouts ALTER COLUMN ordinal SET DEFAULT nextval('public.scouts_ordinal_seq'::regclass);
ALTER TABLE ONLY public.socket_io_attachments ALTER COLUMN id SET DEFAULT nextval('public.socket_io_attachments_id_seq'::regclass);
ALTER TABLE ONLY public.users ALTER COLUMN ordinal SET DEFAULT nextval('public.users_ordinal_seq'::regclass);
INSERT INTO drizzle.__drizzle_migrations VALUES
	(1, '33a9b146a0c148a678024e4808ecb1b86bebb9d6e69da3437f3459ab35801836', 1799227702409);
INSERT INTO public.blocks VALUES
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '56331ce6-a1e6-4ecd-8191-7e16d9c27938', 1, '2027-01-21 10:14:35.52+00');
INSERT INTO public.bookings VALUES
	('d8e9e57e-7474-4153-ab43-e6c0985afb41', 1, 'ed281591-4bf7-4cae-8fa5-1172787af6fb', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'B3Z6PN', 'booked', false, '2027-01-21 10:14:35.992+00'),
	('949a1448-ec20-4d4a-8446-865f7e93efe2', 2, 'ed281591-4bf7-4cae-8fa5-1172787af6fb', '65979d41-4bef-4b48-b577-61b9d87c9059', 'C9DHHB', 'cancelled', false, '2027-01-21 10:14:36.025+00');
INSERT INTO public.companies VALUES
	('5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 1, 'O''Example 株式会社', 'o''example株式会社', 'software', 'tokyo', 'A fictional company.', 'Calm.', 'https://example.com', 'jobs@example.com', 'e147c245-8420-42a2-ba50-a83e39c8906d', true, true, '2027-01-06 10:14:34.357+00'),
	('56331ce6-a1e6-4ecd-8191-7e16d9c27938', 2, 'Fictional Employer', 'fictionalemployer', 'software', 'tokyo', '', '', '', '', NULL, true, true, '2027-01-06 10:14:34.583+00'),
	('1807864b-e143-4b92-81a7-abee11ad9d81', 3, 'Fictional Newcomer', 'fictionalnewcomer', 'software', 'tokyo', '', '', '', '', NULL, false, true, '2027-01-06 10:14:34.666+00');
INSERT INTO public.disclosures VALUES
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '56331ce6-a1e6-4ecd-8191-7e16d9c27938', 1, '2027-01-21 10:14:35.484+00', '2027-01-21 10:14:35.522+00'),
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 2, '2027-01-21 10:14:35.703+00', NULL);
INSERT INTO public.events VALUES
	('ac842b8d-d8dd-4fcb-b1d0-7970bbc030b0', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'session', 'online', 'Fictional draft', 'A tour.', '2027-01-26 10:14:35.834+00', '2027-01-27 10:14:35.834+00', 'Asia/Tokyo', NULL, 'https://example.com/call', 2, 0, 'draft', false),
	('ed281591-4bf7-4cae-8fa5-1172787af6fb', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'event', 'inPerson', 'Fictional tour', 'A tour.', '2027-01-26 10:14:35.834+00', '2027-01-27 10:14:35.834+00', 'Asia/Tokyo', 'Hall', NULL, 2, 1, 'published', true);
INSERT INTO public.favorites VALUES
	('5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 1, false, '2027-01-21 10:14:35.624+00'),
	('5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 2, false, '2027-01-21 10:14:35.646+00');
INSERT INTO public.identities VALUES
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '例田 Ésa', 'esa@example.com', '090-0000-0001'),
	('d5edf5a0-a78d-44b0-92b7-47dd2477337f', 'Orla Fictive', 'other@example.com', NULL),
	('65979d41-4bef-4b48-b577-61b9d87c9059', 'Levi Madeup', 'leaver@example.com', NULL);
INSERT INTO public.images VALUES
	('e147c245-8420-42a2-ba50-a83e39c8906d', '\x524946463800000057454250565038202c0000007001009d012a0800080001402625a0027401400000fefc768fffb077fff9c07fff380fe983cb338579f00000'),
	('e0164d7c-c79a-469f-b13c-a3bca742b6d1', '\x524946463800000057454250565038202c0000009001009d012a0800080001402625a00274ba00039800fef0531fe8fae116465ffec66ffe7a3ffcf47fa86000');
INSERT INTO public.inbox_messages VALUES
	('c3470ec1-793d-42ae-86dc-dccc499fc73c', 1, 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'system', 'Your company is verified. You can now send scouts.', NULL, NULL, NULL, NULL, false, '2027-01-06 10:14:34.396+00', '2027-01-06 10:14:34.396+00', true),
	('36084c0f-9754-433b-869d-2cda5c97375b', 2, '7eca69c1-d09f-4000-b790-8d37a24ebf5c', 'system', 'Your company is verified. You can now send scouts.', NULL, NULL, NULL, NULL, false, '2027-01-06 10:14:34.599+00', '2027-01-06 10:14:34.599+00', true),
	('b45c4d20-8658-4ef8-a24d-1f27c79b3cb7', 3, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'qrLink', 'Your link from Fictional job fair', 'https://example.com/fair', NULL, NULL, 'qr:BKWG9GFN36', false, '2027-01-06 10:14:34.732+00', '2027-01-06 10:14:34.732+00', true),
	('507f1678-8cee-4aeb-89d2-400e8d1a20f8', 4, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'O''Example 株式会社 sent you a scout', NULL, 'scout', '1f67bb6e-1a1e-418d-95ce-3d9147296934', NULL, false, '2027-01-06 10:14:35.121+00', '2027-01-06 10:14:35.121+00', true),
	('168b60f0-60e0-4e1d-ac45-14595d56f0fe', 5, 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'scout', 'Your scout to QRN53XS5 expired', NULL, 'scout', '1f67bb6e-1a1e-418d-95ce-3d9147296934', NULL, false, '2027-01-21 10:14:35.155+00', '2027-01-21 10:14:35.155+00', true),
	('9ab22cba-d50a-403a-8d81-0bf3dded6d63', 6, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'O''Example 株式会社 sent you a scout', NULL, 'scout', '36781122-f8e1-45ca-8e14-ebd3b6cfa868', NULL, false, '2027-01-21 10:14:35.192+00', '2027-01-21 10:14:35.192+00', true),
	('2cc32973-6de4-4357-8dd6-a007929e7744', 7, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'O''Example 株式会社 withdrew its scout', NULL, 'scout', '36781122-f8e1-45ca-8e14-ebd3b6cfa868', NULL, false, '2027-01-21 10:14:35.22+00', '2027-01-21 10:14:35.22+00', true),
	('6c28eac5-5b05-4c6d-8ed6-ad4d51949023', 8, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'O''Example 株式会社 sent you a scout', NULL, 'scout', '4da4ff31-57b4-426b-82ff-97b5de12eb2f', NULL, false, '2027-01-21 10:14:35.277+00', '2027-01-21 10:14:35.277+00', true),
	('ba34840e-dbee-4657-84cb-f64a83a65a16', 9, 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'scout', 'QRN53XS5 opened your scout', NULL, 'scout', '4da4ff31-57b4-426b-82ff-97b5de12eb2f', NULL, false, '2027-01-21 10:14:35.302+00', '2027-01-21 10:14:35.302+00', true),
	('a33c87ba-56cd-4ea7-aca9-de28b220f417', 10, '65979d41-4bef-4b48-b577-61b9d87c9059', 'scout', 'O''Example 株式会社 sent you a scout', NULL, 'scout', 'ade91984-48ae-43dc-b712-fee394eb97bb', NULL, false, '2027-01-21 10:14:35.377+00', '2027-01-21 10:14:35.377+00', true),
	('b681d76d-1510-4eae-ad47-9fce1635a742', 11, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'scout', 'Fictional Employer sent you a scout', NULL, 'scout', 'b9bbaeae-530e-444f-8cdc-2efe689650b8', NULL, false, '2027-01-21 10:14:35.44+00', '2027-01-21 10:14:35.44+00', true),
	('88ff0440-fe43-4b03-a28e-f37508edd565', 12, '7eca69c1-d09f-4000-b790-8d37a24ebf5c', 'scout', 'BTGRNJZN accepted your scout', NULL, 'scout', 'b9bbaeae-530e-444f-8cdc-2efe689650b8', NULL, false, '2027-01-21 10:14:35.487+00', '2027-01-21 10:14:35.487+00', true),
	('6a72beda-5ccf-4a61-972e-8bfee048d2f2', 13, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'Fictional Employer sent you a scout', NULL, 'scout', '9344175d-0d34-4157-b388-d57e78f70ef6', NULL, false, '2027-01-21 10:14:35.578+00', '2027-01-21 10:14:35.578+00', true),
	('039d488a-854f-4174-b8c0-0a1211d5c7ac', 14, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'favorite', 'O''Example 株式会社 favorited you', NULL, 'company', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'favorite:5da6af60-ffd9-4a78-b732-dbb1e64f23f1', false, '2027-01-21 10:14:35.628+00', '2027-01-21 10:14:35.628+00', true),
	('e1cac71c-22ef-47cd-b97b-85dc7a51c104', 15, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'favorite', 'O''Example 株式会社 favorited you', NULL, 'company', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'favorite:5da6af60-ffd9-4a78-b732-dbb1e64f23f1', false, '2027-01-21 10:14:35.652+00', '2027-01-21 10:14:35.652+00', true),
	('70754f93-720d-4aa4-9934-8f3e8c0d8907', 16, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'scout', 'O''Example 株式会社 sent you a scout', NULL, 'scout', '86069526-5529-4a0c-90a1-7b4a2ba2464e', NULL, false, '2027-01-21 10:14:35.674+00', '2027-01-21 10:14:35.674+00', true),
	('360b2135-bdd1-4c0e-9e2c-a07489ac33a5', 17, 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'scout', 'BTGRNJZN accepted your scout', NULL, 'scout', '86069526-5529-4a0c-90a1-7b4a2ba2464e', NULL, false, '2027-01-21 10:14:35.708+00', '2027-01-21 10:14:35.708+00', true),
	('ca87572b-b708-455a-9398-904633b6d7b8', 19, 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'scout', 'New message from BTGRNJZN', NULL, 'chat', '86069526-5529-4a0c-90a1-7b4a2ba2464e', 'chat:86069526-5529-4a0c-90a1-7b4a2ba2464e', false, '2027-01-21 10:14:35.818+00', '2027-01-21 10:14:35.818+00', true),
	('cd886b22-5613-43ba-831f-70925295073d', 21, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'scout', 'New message from O''Example 株式会社', NULL, 'chat', '86069526-5529-4a0c-90a1-7b4a2ba2464e', 'chat:86069526-5529-4a0c-90a1-7b4a2ba2464e', false, '2027-01-21 10:14:35.843+00', '2027-01-21 10:14:35.843+00', true),
	('126e2c68-fa97-4038-b20b-231962c65878', 22, 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'scout', 'New message from Fictional Employer', NULL, 'chat', '9344175d-0d34-4157-b388-d57e78f70ef6', 'chat:9344175d-0d34-4157-b388-d57e78f70ef6', false, '2027-01-21 10:14:36.954+00', '2027-01-21 10:14:36.954+00', true);
INSERT INTO public.invites VALUES
	('vyYnlCUIoXuMX8CaRYa-iYUTwGqU6fRZjT4t33DN6eI', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', '2027-01-13 10:14:34.675+00');
INSERT INTO public.messages VALUES
	('8db9ebfe-2f84-4259-9d0d-046a498ac796', '3cfd2262-06e9-4b69-9a7d-60919b5c4642', 1, 'one', 'company', 'Hello', '2027-01-21 10:14:35.771+00'),
	('db42f5cf-2954-4603-a4e7-3ed3f5d92f17', '3cfd2262-06e9-4b69-9a7d-60919b5c4642', 2, 'two', 'seeker', 'こんにちは 👋', '2027-01-21 10:14:35.807+00'),
	('1e6a8ab4-85d5-4307-b78d-945b6d34f943', '3cfd2262-06e9-4b69-9a7d-60919b5c4642', 3, NULL, 'company', 'Is Monday good?', '2027-01-21 10:14:35.826+00'),
	('c718954a-6cf5-4c73-8311-18479614a286', 'dfd0cbe5-cc1c-4cd4-924f-ec59e808d567', 1, NULL, 'company', '👨‍👩‍👧‍👦', '2027-01-21 10:14:36.939+00');
INSERT INTO public.profiles VALUES
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 3, 'BTGRNJZN', 'e0164d7c-c79a-469f-b13c-a3bca742b6d1', 2027, 'Example University', '{engineering}', '{tokyo}', '{TypeScript,Épée,日本語}', '{typescript,epee,日本語}', 'Fictional. Two lines,
an emoji 🙂 and a \ backslash.', true, false, '2027-01-06 10:14:34.825+00'),
	('d5edf5a0-a78d-44b0-92b7-47dd2477337f', 5, 'QRN53XS5', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{TypeScript,SQL,Go}', '{typescript,sql,go}', 'I like building reliable things.', true, false, '2027-01-06 10:14:34.978+00'),
	('65979d41-4bef-4b48-b577-61b9d87c9059', 7, 'HH3FSZVS', NULL, 2027, 'Example University', '{engineering}', '{tokyo}', '{TypeScript,SQL,Go}', '{typescript,sql,go}', 'I like building reliable things.', false, true, '2027-01-21 10:14:36.046+00');
INSERT INTO public.push_tokens VALUES
	('c6c575fb-5991-4360-b48b-618188429ec9', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'fictional-push-token', 'ios');
INSERT INTO public.qr_codes VALUES
	('BKWG9GFN36', 1, 'Fictional job fair', 'https://example.com/fair', true, '2027-03-07 10:14:34.267+00', '2027-01-06 10:14:34.3+00');
INSERT INTO public.rate_windows VALUES
	('requests:af2fb81f-1607-4fc5-9416-1389e0e952fd', 19, '2027-01-21 10:15:35.181+00'),
	('requests:e4543caa-06f7-4af3-ae16-b71911c4e71d', 3, '2027-01-21 10:15:36.883+00'),
	('socketCalls:af2fb81f-1607-4fc5-9416-1389e0e952fd', 3, '2027-01-21 10:15:35.768+00'),
	('requests:d5edf5a0-a78d-44b0-92b7-47dd2477337f', 2, '2027-01-21 10:15:35.295+00'),
	('socketCalls:7eca69c1-d09f-4000-b790-8d37a24ebf5c', 1, '2027-01-21 10:15:36.937+00'),
	('requests:7eca69c1-d09f-4000-b790-8d37a24ebf5c', 5, '2027-01-21 10:15:35.416+00'),
	('favorites:5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 2, '2027-01-22 10:14:35.623+00'),
	('socketCalls:b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 2, '2027-01-21 10:15:35.788+00'),
	('requests:65979d41-4bef-4b48-b577-61b9d87c9059', 2, '2027-01-21 10:15:36.021+00'),
	('reports:b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 1, '2027-01-21 11:14:36.073+00'),
	('anonymous:127.0.0.1', 3, '2027-01-21 10:15:36.097+00'),
	('requests:b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 15, '2027-01-21 10:15:35.469+00');
INSERT INTO public.reports VALUES
	('e4404a2b-5aa3-4347-a403-aeed10a5874e', 1, 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'message', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', NULL, '8db9ebfe-2f84-4259-9d0d-046a498ac796', 'A fictional report.', '2027-01-21 10:14:36.076+00', NULL);
INSERT INTO public.scouts VALUES
	('1f67bb6e-1a1e-418d-95ce-3d9147296934', 1, '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'Expired', 'A fictional offer.', 'expired', '2027-01-06 10:14:35.095+00', '2027-01-20 10:14:35.095+00', NULL, false, '586e9b53-c2fc-400b-a240-0819c97180e3', NULL, 0, 0, 0, 0, 0, false, false),
	('36781122-f8e1-45ca-8e14-ebd3b6cfa868', 2, '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'Withdrawn', 'A fictional offer.', 'withdrawn', '2027-01-21 10:14:35.185+00', '2027-02-04 10:14:35.185+00', NULL, false, '45de30fa-f1d5-4f45-82a0-5f09298a1c43', NULL, 0, 0, 0, 0, 0, false, false),
	('4da4ff31-57b4-426b-82ff-97b5de12eb2f', 3, '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'Read', 'A fictional offer.', 'read', '2027-01-21 10:14:35.264+00', '2027-02-04 10:14:35.264+00', NULL, false, 'e34bdf13-aa91-4832-8c34-50cdb353d3ee', NULL, 0, 0, 0, 0, 0, false, false),
	('b9bbaeae-530e-444f-8cdc-2efe689650b8', 5, '56331ce6-a1e6-4ecd-8191-7e16d9c27938', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '7eca69c1-d09f-4000-b790-8d37a24ebf5c', 'Blocked', 'A fictional offer.', 'accepted', '2027-01-21 10:14:35.426+00', '2027-02-04 10:14:35.426+00', '2027-01-21 10:14:35.486+00', false, 'b7649dd9-be57-425f-a7b2-06966204ba53', '2027-01-21 10:14:35.526+00', 0, 0, 0, 0, 0, false, false),
	('86069526-5529-4a0c-90a1-7b4a2ba2464e', 10, '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'Accepted', 'A fictional offer.', 'accepted', '2027-01-21 10:14:35.67+00', '2027-02-04 10:14:35.67+00', '2027-01-21 10:14:35.704+00', false, '3cfd2262-06e9-4b69-9a7d-60919b5c4642', NULL, 3, 1, 0, 1, 1, true, true),
	('ade91984-48ae-43dc-b712-fee394eb97bb', 4, '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', '65979d41-4bef-4b48-b577-61b9d87c9059', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', 'Declined by a deletion', 'A fictional offer.', 'declined', '2027-01-21 10:14:35.36+00', '2027-02-04 10:14:35.36+00', '2027-01-21 10:14:36.048+00', false, '1b4142c1-c547-47c0-9942-72f4c4efa216', '2027-01-21 10:14:36.048+00', 0, 0, 0, 0, 0, false, false),
	('9344175d-0d34-4157-b388-d57e78f70ef6', 11, '56331ce6-a1e6-4ecd-8191-7e16d9c27938', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', '7eca69c1-d09f-4000-b790-8d37a24ebf5c', 'Sent', 'A fictional offer.', 'sent', '2027-01-21 10:14:35.56+00', '2027-02-04 10:14:35.56+00', NULL, false, 'dfd0cbe5-cc1c-4cd4-924f-ec59e808d567', NULL, 1, 0, 0, 1, 0, true, false);
INSERT INTO public.search_entries VALUES
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 3, '{j:engineering,a:tokyo,s:typescript,s:epee,s:日本語,y:2027}'),
	('d5edf5a0-a78d-44b0-92b7-47dd2477337f', 5, '{j:engineering,a:tokyo,s:typescript,s:sql,s:go,y:2027}');
INSERT INTO public.sessions VALUES
	('9e142d49-2f88-49ee-8633-e23caeefca4f', 'xpaD0euk9feVS3Rdxh8Kw6fjViPV4C47cKHE-_mEufY', '2e82f252-c354-4317-a874-e6fa73e7b703', '2027-01-06 10:14:34.655+00'),
	('8651c2f1-c6d0-4d4d-8f92-b042cfb22f31', 'm0D9MUdSy-ZXMN_tzGTs5h6XqcgyC90EJ71Izl-rTSE', 'af2fb81f-1607-4fc5-9416-1389e0e952fd', '2027-01-21 10:14:35.18+00'),
	('7b9a1b0e-b92a-40b0-96e5-38ec4484fc1b', '7oIy0GozRtx9CI30zdGKwddEx-K7wY-EqiCnDQUId8g', 'd5edf5a0-a78d-44b0-92b7-47dd2477337f', '2027-01-21 10:14:35.293+00'),
	('f65a8f56-0e90-4ccc-ad22-86fd1ffcb82a', 'jnzTyaAeTYO68k4v0Dcn6jdOl9S_ed9uhplfHBq2fW8', '7eca69c1-d09f-4000-b790-8d37a24ebf5c', '2027-01-21 10:14:35.408+00'),
	('c6c575fb-5991-4360-b48b-618188429ec9', 'eXIaZDhQQsc8TT71KDaggLEfh9T_ZsmOurJ0JBiLNZE', 'b84da2a7-b23d-4fa1-8d46-04a8d52123ab', '2027-01-21 10:14:35.468+00'),
	('5b0a9224-78b5-4664-ba9f-8f178451f345', 'hK3Gqg3Mw_7qSsePSN27wA3_tU086dPFbo5aR1tPHKg', '65979d41-4bef-4b48-b577-61b9d87c9059', '2027-01-21 10:14:36.02+00'),
	('4b0eefa8-05f5-405e-829b-d7a2b5e8642f', 'pjYY13V2FzTZwlKRFXfe_HH0q1geMLYM5cMSl85rbqs', 'e4543caa-06f7-4af3-ae16-b71911c4e71d', '2027-01-21 10:14:36.882+00');
INSERT INTO public.sign_in_attempts VALUES
	('Q_EG6GxnlX2AvLbfBnoB3FonA4TMcdCeSB29dr9sRkM', 'demo', 'uafWGWhqOrURicqwK_9arnOM2-bnHremrfOfcPqFtjo', 'YaAufhg3un4P3BqpET8ywJwlOtBQm0sBu_D9A7Sqmcg', 'xxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxxx', '', 'http://127.0.0.1:39175/app/signed-in', '2027-01-21 10:29:36.098+00');
INSERT INTO public.sign_in_codes VALUES
	('h8kcJNmS10KTty5AeMhLnCEHjskafV-Z8L7K86ed1cY', 'demo:seeker', 'UhXYb23ukh9q7dC3c8iEbRpy7gA7F-q1623y7w5RyD0', '2027-01-21 10:15:36.173+00');
INSERT INTO public.socket_io_attachments VALUES
	(1, '2027-01-06 10:14:36.943813+00', '\x84a47479706509a46461746181a67061636b657492a8616e6e6f756e63659284');
INSERT INTO public.users VALUES
	('e4543caa-06f7-4af3-ae16-b71911c4e71d', 1, 'demo:operator', 'operator', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:33.957+00', NULL),
	('af2fb81f-1607-4fc5-9416-1389e0e952fd', 3, 'demo:recruiter', 'recruiter', '5da6af60-ffd9-4a78-b732-dbb1e64f23f1', 'Rita Example', '2027-01-06 10:14:34.359+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:34.345+00', NULL),
	('7eca69c1-d09f-4000-b790-8d37a24ebf5c', 4, 'demo:blocked', 'recruiter', '56331ce6-a1e6-4ecd-8191-7e16d9c27938', 'Rita Example', '2027-01-06 10:14:34.584+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:34.575+00', NULL),
	('2e82f252-c354-4317-a874-e6fa73e7b703', 5, 'demo:waiting', 'recruiter', '1807864b-e143-4b92-81a7-abee11ad9d81', 'Rita Example', '2027-01-06 10:14:34.667+00', NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:34.653+00', NULL),
	('b84da2a7-b23d-4fa1-8d46-04a8d52123ab', 6, 'demo:seeker', 'seeker', NULL, '', NULL, 'BKWG9GFN36', '{"events": true, "scouts": true, "messages": true, "favorites": false}', '2027-01-06 10:14:34.73+00', NULL),
	('d5edf5a0-a78d-44b0-92b7-47dd2477337f', 7, 'demo:account-1', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:34.955+00', NULL),
	('65979d41-4bef-4b48-b577-61b9d87c9059', 8, 'demo:account-2', 'seeker', NULL, '', NULL, NULL, '{"events": true, "scouts": true, "messages": true, "favorites": true}', '2027-01-06 10:14:35.04+00', '2027-01-21 10:14:36.04+00');
SELECT pg_catalog.setval('drizzle.__drizzle_migrations_id_seq', 1, true);
SELECT pg_catalog.setval('public.blocks_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.bookings_ordinal_seq', 2, true);
SELECT pg_catalog.setval('public.companies_ordinal_seq', 3, true);
SELECT pg_catalog.setval('public.disclosures_ordinal_seq', 2, true);
SELECT pg_catalog.setval('public.favorites_ordinal_seq', 2, true);
SELECT pg_catalog.setval('public.inbox_messages_ordinal_seq', 22, true);
SELECT pg_catalog.setval('public.profiles_ordinal_seq', 7, true);
SELECT pg_catalog.setval('public.qr_codes_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.reports_ordinal_seq', 1, true);
SELECT pg_catalog.setval('public.scouts_ordinal_seq', 11, true);
SELECT pg_catalog.setval('public.socket_io_attachments_id_seq', 1, true);
SELECT pg_catalog.setval('public.users_ordinal_seq', 8, true);
ALTER TABLE ONLY drizzle.__drizzle_migrations
    ADD CONSTRAINT __drizzle_migrations_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_logo_id_unique UNIQUE (logo_id);
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_seeker_id_company_id_pk PRIMARY KEY (seeker_id, company_id);
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_company_id_seeker_id_pk PRIMARY KEY (company_id, seeker_id);
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.images
    ADD CONSTRAINT images_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_photo_id_unique UNIQUE (photo_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_pkey PRIMARY KEY (user_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_public_code_unique UNIQUE (public_code);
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
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_conversation_id_unique UNIQUE (conversation_id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_ordinal_unique UNIQUE (ordinal);
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_pkey PRIMARY KEY (seeker_id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_token_hash_unique UNIQUE (token_hash);
ALTER TABLE ONLY public.sign_in_attempts
    ADD CONSTRAINT sign_in_attempts_pkey PRIMARY KEY (state);
ALTER TABLE ONLY public.sign_in_codes
    ADD CONSTRAINT sign_in_codes_pkey PRIMARY KEY (code_hash);
ALTER TABLE ONLY public.socket_io_attachments
    ADD CONSTRAINT socket_io_attachments_pkey PRIMARY KEY (id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_auth_id_unique UNIQUE (auth_id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_pkey PRIMARY KEY (id);
CREATE INDEX bookings_event_id_ordinal_index ON public.bookings USING btree (event_id, ordinal);
CREATE UNIQUE INDEX bookings_one_per_event ON public.bookings USING btree (seeker_id, event_id);
CREATE INDEX companies_name_key_ordinal_index ON public.companies USING btree (name_key, ordinal);
CREATE INDEX companies_verified_ordinal_index ON public.companies USING btree (verified, ordinal);
CREATE INDEX events_company_id_starts_at_id_index ON public.events USING btree (company_id, starts_at, id);
CREATE INDEX events_starts_at_id_index ON public.events USING btree (starts_at, id) WHERE (status = 'published'::text);
CREATE INDEX favorites_company_id_ordinal_index ON public.favorites USING btree (company_id, ordinal);
CREATE INDEX favorites_recruiter_id_index ON public.favorites USING btree (recruiter_id);
CREATE INDEX favorites_seeker_id_index ON public.favorites USING btree (seeker_id) WHERE (NOT seen);
CREATE INDEX favorites_seeker_id_ordinal_index ON public.favorites USING btree (seeker_id, ordinal);
CREATE INDEX inbox_messages_user_id_index ON public.inbox_messages USING btree (user_id) WHERE (NOT read);
CREATE INDEX inbox_messages_user_id_ordinal_index ON public.inbox_messages USING btree (user_id, ordinal);
CREATE UNIQUE INDEX inbox_one_per_subject ON public.inbox_messages USING btree (user_id, subject);
CREATE UNIQUE INDEX messages_client_id ON public.messages USING btree (conversation_id, sender, client_id);
CREATE UNIQUE INDEX messages_seq ON public.messages USING btree (conversation_id, seq);
CREATE INDEX push_tokens_user_id_index ON public.push_tokens USING btree (user_id);
CREATE INDEX reports_reporter_id_index ON public.reports USING btree (reporter_id);
CREATE INDEX reports_seeker_id_index ON public.reports USING btree (seeker_id);
CREATE INDEX scouts_company_id_created_at_index ON public.scouts USING btree (company_id, created_at);
CREATE INDEX scouts_company_id_ordinal_index ON public.scouts USING btree (company_id, ordinal);
CREATE INDEX scouts_expires_at_index ON public.scouts USING btree (expires_at) WHERE (status = ANY (ARRAY['sent'::text, 'read'::text]));
CREATE UNIQUE INDEX scouts_one_open ON public.scouts USING btree (company_id, seeker_id) WHERE (status = ANY (ARRAY['sent'::text, 'read'::text]));
CREATE INDEX scouts_recruiter_id_index ON public.scouts USING btree (recruiter_id);
CREATE INDEX scouts_seeker_id_company_id_created_at_index ON public.scouts USING btree (seeker_id, company_id, created_at);
CREATE INDEX search_entries_tags_index ON public.search_entries USING gin (tags);
CREATE INDEX sessions_last_used_at_index ON public.sessions USING btree (last_used_at);
CREATE INDEX sessions_user_id_index ON public.sessions USING btree (user_id);
CREATE INDEX users_company_id_index ON public.users USING btree (company_id) WHERE (company_id IS NOT NULL);
CREATE INDEX users_deletion_requested_at_index ON public.users USING btree (deletion_requested_at) WHERE (deletion_requested_at IS NOT NULL);
CREATE INDEX users_qr_code_index ON public.users USING btree (qr_code) WHERE (qr_code IS NOT NULL);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.blocks
    ADD CONSTRAINT blocks_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_event_id_events_id_fk FOREIGN KEY (event_id) REFERENCES public.events(id);
ALTER TABLE ONLY public.bookings
    ADD CONSTRAINT bookings_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.companies
    ADD CONSTRAINT companies_logo_id_images_id_fk FOREIGN KEY (logo_id) REFERENCES public.images(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.disclosures
    ADD CONSTRAINT disclosures_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.events
    ADD CONSTRAINT events_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_recruiter_id_users_id_fk FOREIGN KEY (recruiter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.favorites
    ADD CONSTRAINT favorites_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.identities
    ADD CONSTRAINT identities_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.inbox_messages
    ADD CONSTRAINT inbox_messages_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.invites
    ADD CONSTRAINT invites_created_by_users_id_fk FOREIGN KEY (created_by) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.messages
    ADD CONSTRAINT messages_conversation_id_scouts_conversation_id_fk FOREIGN KEY (conversation_id) REFERENCES public.scouts(conversation_id);
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_photo_id_images_id_fk FOREIGN KEY (photo_id) REFERENCES public.images(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.profiles
    ADD CONSTRAINT profiles_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_session_id_sessions_id_fk FOREIGN KEY (session_id) REFERENCES public.sessions(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.push_tokens
    ADD CONSTRAINT push_tokens_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_message_id_messages_id_fk FOREIGN KEY (message_id) REFERENCES public.messages(id);
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_reporter_id_users_id_fk FOREIGN KEY (reporter_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.reports
    ADD CONSTRAINT reports_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_recruiter_id_users_id_fk FOREIGN KEY (recruiter_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.scouts
    ADD CONSTRAINT scouts_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE SET NULL;
ALTER TABLE ONLY public.search_entries
    ADD CONSTRAINT search_entries_seeker_id_users_id_fk FOREIGN KEY (seeker_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.sessions
    ADD CONSTRAINT sessions_user_id_users_id_fk FOREIGN KEY (user_id) REFERENCES public.users(id) ON DELETE CASCADE;
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_company_id_companies_id_fk FOREIGN KEY (company_id) REFERENCES public.companies(id);
ALTER TABLE ONLY public.users
    ADD CONSTRAINT users_qr_code_qr_codes_code_fk FOREIGN KEY (qr_code) REFERENCES public.qr_codes(code);
